import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import {
  ActionSheet,
  IconBadge,
  ListRow,
  type SheetAction,
} from '../../../../shared/components';
import { getDateInTimezone } from '../../../../shared/domain/calendar';
import { useFormatter, useTimezone } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../auth';
import { removeFace } from '../../credential.repository';
import { credentialIcons } from '../../credentials';
import { useConfirmedChange } from '../../passenger.mutations';

export function FaceRow({ passenger }: { passenger: Passenger }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const timezone = useTimezone();
  const { formatDate } = useFormatter();
  const { faceMatchingAvailable } = useCurrentUser();
  const { id: passengerId, name, faceEnrolled, faceConsent } = passenger;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const removal = useConfirmedChange({
    confirmation: {
      title: t('passenger.face.removeQuestion', { name }),
      message: t('passenger.face.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    sendRequest: () => removeFace(api, passengerId),
    successMessage: t('passenger.face.removed'),
  });
  const openEnrolment = (): void =>
    navigation.navigate('FaceEnrolment', { passengerId });
  const retake: SheetAction = {
    title: t('passenger.face.retake'),
    icon: 'camera',
    onPress: openEnrolment,
  };
  const remove: SheetAction = {
    title: t('passenger.face.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: removal.runAction,
  };

  const describeEnrolment = (): string => {
    if (!faceMatchingAvailable) {
      return t(
        faceEnrolled
          ? 'passenger.face.unavailableEnrolled'
          : 'passenger.face.unavailable',
      );
    }
    return faceConsent
      ? t('passenger.face.consentRecord', {
          name: faceConsent.givenBy,
          date: formatDate(
            getDateInTimezone(faceConsent.at, timezone),
            'medium',
          ),
        })
      : t('passenger.face.isNotEnrolled');
  };

  // Consent can be withdrawn even while matching is unavailable.
  const enrolIfAvailable = faceMatchingAvailable ? openEnrolment : undefined;
  return (
    <>
      <ListRow
        leading={
          <IconBadge
            icon={credentialIcons.face}
            tone={faceEnrolled ? 'primary' : 'neutral'}
          />
        }
        title={t('passenger.face.title')}
        subtitle={describeEnrolment()}
        color={faceMatchingAvailable ? undefined : 'textMuted'}
        onPress={faceEnrolled ? () => setIsMenuOpen(true) : enrolIfAvailable}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('passenger.face.title')}
          subtitle={name}
          actions={faceMatchingAvailable ? [retake, remove] : [remove]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
