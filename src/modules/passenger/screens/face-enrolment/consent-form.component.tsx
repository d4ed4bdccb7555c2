import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Passenger } from '../../../../core/api.generated';
import {
  AppText,
  Button,
  Card,
  FilterChips,
  FormTextField,
  IconBadge,
  Row,
  Screen,
  ScrollBody,
} from '../../../../shared/components';
import { createFieldRules } from '../../../../shared/i18n/field-rules';

const CONSENT_POINTS = [
  { key: 'purpose', icon: 'scan' },
  { key: 'storage', icon: 'lock-closed' },
  { key: 'withdrawal', icon: 'hand-left' },
] as const;

interface ConsentFormProps {
  passenger: Passenger;
  onConsent: (givenBy: string) => void;
}

export function ConsentForm({
  passenger,
  onConsent,
}: ConsentFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { givenBy: '' },
    resolver: zodResolver(
      z.object({ givenBy: createFieldRules(t).requiredName }),
    ),
  });
  const { field: givenBy } = useController({ control, name: 'givenBy' });
  const suggestedNames = new Set(
    [passenger, ...passenger.contacts].map(person => person.name),
  );
  return (
    <Screen
      title={t('passenger.face.title')}
      subtitle={passenger.name}
      footer={
        <Button
          label={t('passenger.consent.confirm')}
          icon="checkmark"
          onPress={handleSubmit(values => onConsent(values.givenBy))}
        />
      }
    >
      <ScrollBody>
        <AppText role="heading" variant="title">
          {t('passenger.consent.heading')}
        </AppText>
        <AppText color="textSecondary">
          {t('passenger.consent.introduction')}
        </AppText>
        <Card>
          {CONSENT_POINTS.map(({ key, icon }) => (
            <Row key={key}>
              <IconBadge icon={icon} size={40} />
              <AppText>{t(`passenger.consent.point.${key}`)}</AppText>
            </Row>
          ))}
        </Card>
        <FormTextField
          control={control}
          name="givenBy"
          label={t('passenger.consent.givenBy')}
          hint={t('passenger.consent.givenByHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FilterChips
          choices={[...suggestedNames].map(name => ({
            value: name,
            label: name,
          }))}
          value={givenBy.value}
          onChange={givenBy.onChange}
        />
      </ScrollBody>
    </Screen>
  );
}
