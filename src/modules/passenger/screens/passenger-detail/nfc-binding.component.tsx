import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Passenger } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { Button, EmptyState, ProgressBar } from '../../../../shared/components';
import { useNfcAvailability, useToast } from '../../../../shared/hooks';
import { credentialIcons } from '../../credentials';
import {
  type BindingStep,
  useNfcBindingViewModel,
} from './nfc-binding.view-model';

/** A step that is not listed has ended the attempt. */
const progressByStep: Partial<Record<BindingStep, number>> = {
  firstTap: 0,
  secondTap: 0.5,
  saving: 1,
};

interface NfcBindingProps {
  passenger: Passenger;
  onBound: () => void;
}

export function NfcBinding(props: NfcBindingProps): ReactElement {
  const { t } = useTranslation();
  const { nfc } = usePlatform();
  const { showError } = useToast();
  if (useNfcAvailability() === 'enabled') {
    return <BindingSteps {...props} />;
  }
  return (
    <>
      <EmptyState
        icon={credentialIcons.nfc}
        tone="warning"
        title={t('passenger.nfc.offTitle')}
        message={t('passenger.nfc.offMessage')}
      />
      <Button
        label={t('common.openSettings')}
        onPress={() => nfc.openSettings().catch(showError)}
      />
    </>
  );
}

function BindingSteps({ passenger, onBound }: NfcBindingProps): ReactElement {
  const { t } = useTranslation();
  const { step, errorMessage, startBinding } = useNfcBindingViewModel(
    passenger,
    onBound,
  );
  const title = t(`passenger.nfc.step.${step}.title`);
  const message =
    step === 'saveError'
      ? errorMessage
      : t(`passenger.nfc.step.${step}.message`);
  const progress = progressByStep[step];
  const hasFailed = progress === undefined && step !== 'cancelled';

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <EmptyState
        icon={hasFailed ? 'alert-circle' : credentialIcons.nfc}
        tone={hasFailed ? 'danger' : 'primary'}
        title={title}
        message={message}
      />
      {progress === undefined ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={startBinding}
        />
      ) : (
        <ProgressBar fraction={progress} label={title} />
      )}
    </>
  );
}
