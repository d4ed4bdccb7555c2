import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripPassenger } from '../../../core/api.generated';
import { ActionSheet, IconButton } from '../../../shared/components';
import { useCallActions } from '../hooks/use-call-actions.hook';

/** Dials the passenger's only contact, or offers their contacts. Renders nothing without a number. */
export function CallButton({
  passenger,
}: {
  passenger: TripPassenger;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const calls = useCallActions()(passenger);
  const [firstCall] = calls;
  if (!firstCall) {
    return null;
  }
  const hasChoice = calls.length > 1;
  return (
    <>
      <IconButton
        icon="call"
        tone="primary"
        label={
          hasChoice
            ? t('trip.callContact', { name: passenger.name })
            : firstCall.title
        }
        onPress={hasChoice ? () => setIsOpen(true) : firstCall.onPress}
      />
      {isOpen && (
        <ActionSheet
          title={passenger.name}
          actions={calls}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
