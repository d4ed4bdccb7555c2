import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName, SegmentedControl } from '../../../../shared/components';
import type { CheckMethod } from '../../domain/verification';
import { PermissionBanner } from '../permission-banner.component';
import type { CheckMethods } from './use-check-methods.hook';

const methodIcons: Record<CheckMethod, IconName> = {
  qr: 'qr-code',
  face: 'happy-outline',
  nfc: 'radio-outline',
};

interface MethodSelectorProps {
  methods: CheckMethods;
  face: 'enabled' | 'disabled' | 'hidden';
  onChange: (method: CheckMethod) => void;
}

export function MethodSelector({
  methods,
  face,
  onChange,
}: MethodSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { method, isCameraDenied, nfcAvailability } = methods;
  const options: {
    value: CheckMethod;
    isShown: boolean;
    isDisabled: boolean;
  }[] = [
    { value: 'qr', isShown: true, isDisabled: isCameraDenied },
    {
      value: 'face',
      isShown: face !== 'hidden',
      isDisabled: isCameraDenied || face === 'disabled',
    },
    {
      value: 'nfc',
      isShown: nfcAvailability !== 'unsupported',
      isDisabled: false,
    },
  ];
  const choices = options
    .filter(({ isShown }) => isShown)
    .map(({ value, isDisabled }) => ({
      value,
      isDisabled,
      label: t(`verification.method.${value}`),
      icon: methodIcons[value],
    }));
  return (
    <>
      {choices.length > 1 && (
        <SegmentedControl
          choices={choices}
          value={method}
          onChange={onChange}
        />
      )}
      {isCameraDenied && <PermissionBanner name="camera" />}
    </>
  );
}
