import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripPassenger } from '../../../core/api.generated';
import { ActionSheet, IconButton } from '../../../shared/components';
import { useCallPhone } from '../../../shared/hooks';

/** Dials the passenger's only contact, or offers their contacts. Renders nothing without a number. */
export function CallButton({
  passenger,
}: {
  passenger: TripPassenger;
}): ReactElement | null {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const [isOpen, setIsOpen] = useState(false);
  const contacts = passenger.contacts.flatMap(({ phone, ...contact }) =>
    phone ? { ...contact, phone } : [],
  );
  const [firstContact] = contacts;
  if (!firstContact) {
    return null;
  }
  const hasChoice = contacts.length > 1;
  const title = hasChoice
    ? t('trip.callContact', { name: passenger.name })
    : t('common.call', { name: firstContact.name });
  return (
    <>
      <IconButton
        icon="call"
        tone="primary"
        label={title}
        onPress={() =>
          hasChoice ? setIsOpen(true) : callPhone(firstContact.phone)
        }
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={contacts.map(({ name, relationship, phone }) => ({
            title: name,
            subtitle: [relationship, phone].filter(Boolean).join(' · '),
            icon: 'call',
            onPress: () => callPhone(phone),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
