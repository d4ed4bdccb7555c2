import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import {
  AppText,
  AssistanceChip,
  Avatar,
  Card,
  Chip,
  Column,
  Row,
} from '../../../../shared/components';

export function ProfileCard({
  passenger,
}: {
  passenger: Passenger;
}): ReactElement {
  const { t } = useTranslation();
  const { name, reference, assistance, handoverRequired } = passenger;
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} photoUrl={passenger.photoUrl} size={80} />
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {name}
          </AppText>
          {!!reference && (
            <AppText color="textSecondary">
              {t('passenger.detail.reference', { reference })}
            </AppText>
          )}
        </Column>
      </Row>
      {(assistance.length > 0 || handoverRequired) && (
        <Row gap="sm" isWrapping>
          {assistance.map(need => (
            <AssistanceChip key={need} assistance={need} />
          ))}
          {handoverRequired && (
            <Chip
              icon="people"
              tone="warning"
              label={t('passenger.field.mustBeMet')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
