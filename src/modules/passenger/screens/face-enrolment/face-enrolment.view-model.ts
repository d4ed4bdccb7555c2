import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../../core/api.context';
import type { LocalFile } from '../../../../platform/files';
import { usePlatform } from '../../../../platform/platform.context';
import { useToast } from '../../../../shared/hooks';
import { enrolFace } from '../../credential.repository';
import { useCachePassenger } from '../../passenger.mutations';

interface FaceEnrolmentViewModel {
  hasConsent: boolean;
  recordConsent: (givenBy: string) => void;
  enrolPhoto: (photo: LocalFile) => Promise<void>;
}

export function useFaceEnrolmentViewModel(
  passengerId: string,
): FaceEnrolmentViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const { device, files } = usePlatform();
  const toast = useToast();
  const cachePassenger = useCachePassenger();
  const [consentGivenBy, setConsentGivenBy] = useState('');

  const enrolPhoto = async (photo: LocalFile): Promise<void> => {
    const form = new FormData();
    form.append('consentGivenBy', consentGivenBy);
    await files.appendToForm(form, 'photo', photo);
    const saved = await enrolFace(api, passengerId, form);
    cachePassenger(saved);
    device.triggerHaptic('success');
    toast.showSuccess(t('passenger.face.enrolled', { name: saved.name }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return {
    hasConsent: consentGivenBy !== '',
    recordConsent: setConsentGivenBy,
    enrolPhoto,
  };
}
