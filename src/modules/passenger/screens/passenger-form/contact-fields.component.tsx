import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  FormTextField,
  IconButton,
  Row,
} from '../../../../shared/components';
import {
  emptyContact,
  MAX_CONTACT_COUNT,
  type PassengerValues,
} from './passenger-values';

export function ContactFields({
  control,
}: {
  control: Control<PassengerValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'contacts',
  });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Row>
            <Column isFlexible>
              <AppText variant="heading">
                {t('passenger.contact.heading', { number: index + 1 })}
              </AppText>
            </Column>
            <IconButton
              icon="trash-outline"
              label={t('passenger.contact.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <FormTextField
            control={control}
            name={`contacts.${index}.name`}
            label={t('passenger.contact.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.relationship`}
            label={t('passenger.contact.relationship')}
            placeholder={t('passenger.contact.relationshipExample')}
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('passenger.contact.phone')}
            inputMode="tel"
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.email`}
            label={t('passenger.contact.email')}
            hint={t('passenger.contact.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      ))}
      <Button
        label={t('passenger.contact.add')}
        icon="add"
        variant="tinted"
        isCompact
        disabledReason={
          fields.length >= MAX_CONTACT_COUNT
            ? t('passenger.contact.limit', { limit: MAX_CONTACT_COUNT })
            : undefined
        }
        onPress={() => append(emptyContact)}
      />
    </>
  );
}
