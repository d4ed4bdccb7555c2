import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripPassenger } from '../../../../core/api.generated';
import { AppText, Avatar, Column, Row } from '../../../../shared/components';
import type { StopAction } from '../../../../shared/domain/stop-progress';
import { ReasonForm } from '../reason-form.component';

const OVERRIDE_REASONS = ['noCard', 'cardUnreadable', 'phoneFault'] as const;

interface OverrideFormProps {
  passenger: TripPassenger;
  action: StopAction;
  onSubmit: (reason: string) => void;
}

export function OverrideForm({
  passenger,
  action,
  onSubmit,
}: OverrideFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="lg">
        <Avatar name={passenger.name} photoUrl={passenger.photoUrl} size={96} />
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="heading">
            {t('verification.override.question', { name: passenger.name })}
          </AppText>
          <AppText color="textSecondary">
            {t('verification.override.hint')}
          </AppText>
        </Column>
      </Row>
      <ReasonForm
        choices={OVERRIDE_REASONS.map(value => ({
          value,
          label: t(`verification.override.${value}`),
        }))}
        submitLabel={t(`verification.confirm.${action}`)}
        onSubmit={(_, text) => onSubmit(text)}
      />
    </>
  );
}
