import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/route-params';
import { CameraCapture } from '../../components/camera-capture.component';
import { PassengerLoader } from '../../components/passenger-loader.component';
import { ConsentForm } from './consent-form.component';
import { useFaceEnrolmentViewModel } from './face-enrolment.view-model';

export function FaceEnrolmentScreen({
  route,
}: ScreenProps<'FaceEnrolment'>): ReactElement {
  const { t } = useTranslation();
  const { passengerId } = route.params;
  const { hasConsent, recordConsent, enrolPhoto } =
    useFaceEnrolmentViewModel(passengerId);
  return (
    <PassengerLoader
      passengerId={passengerId}
      renderScreen={passenger =>
        hasConsent ? (
          <CameraCapture
            title={t('passenger.face.title')}
            subtitle={passenger.name}
            purpose="face"
            onCapture={enrolPhoto}
          />
        ) : (
          <ConsentForm passenger={passenger} onConsent={recordConsent} />
        )
      }
    />
  );
}
