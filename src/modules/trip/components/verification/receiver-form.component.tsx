import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripPassenger } from '../../../../core/api.generated';
import {
  AppText,
  Button,
  ListGroup,
  ListRow,
  TextField,
} from '../../../../shared/components';
import { getFirstName } from '../../../../shared/domain/person-name';
import { useDialogDiscardGuard } from '../../../../shared/hooks';
import { maxLengths } from '../../../../shared/i18n/field-rules';

interface ReceiverFormProps {
  passenger: TripPassenger;
  onSubmit: (receivedBy: string) => void;
}

/** Asks who met the passenger: one tap on a contact, or a typed name. */
export function ReceiverForm({
  passenger,
  onSubmit,
}: ReceiverFormProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const name = typedName.trim();
  useDialogDiscardGuard(name !== '');
  const hasContacts = passenger.contacts.length > 0;
  const submitName = (): void => {
    if (name) {
      onSubmit(name);
    }
  };
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('verification.receiver.question', {
          name: getFirstName(passenger.name),
        })}
      </AppText>
      {hasContacts && (
        <ListGroup>
          {passenger.contacts.map((contact, index) => (
            <ListRow
              key={index}
              icon="person-circle-outline"
              title={contact.name}
              subtitle={contact.relationship}
              onPress={() => onSubmit(contact.name)}
            />
          ))}
        </ListGroup>
      )}
      <TextField
        label={t(
          hasContacts
            ? 'verification.receiver.someoneElse'
            : 'verification.receiver.name',
        )}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={maxLengths.name}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
      />
      <Button
        label={t('verification.confirm.dropoff')}
        disabledReason={name ? undefined : t('verification.receiver.required')}
        onPress={submitName}
      />
    </>
  );
}
