import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import {
  AppText,
  Card,
  Field,
  SectionHeader,
} from '../../../../shared/components';

export function NoteSection({
  passenger,
}: {
  passenger: Passenger;
}): ReactElement | null {
  const { t } = useTranslation();
  const fieldNames = (['driverNote', 'notes'] as const).filter(
    fieldName => passenger[fieldName] !== '',
  );
  if (fieldNames.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('passenger.section.notes')} />
      <Card>
        {fieldNames.map(fieldName => (
          <Field key={fieldName} label={t(`passenger.field.${fieldName}`)}>
            <AppText>{passenger[fieldName]}</AppText>
          </Field>
        ))}
      </Card>
    </>
  );
}
