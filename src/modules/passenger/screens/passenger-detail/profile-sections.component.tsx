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
  Field,
  ListGroup,
  ListRow,
  routeTypeAppearances,
  Row,
  SectionHeader,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';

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

export function RideSection({
  passenger,
  onEdit,
}: {
  passenger: Passenger;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdays } = useFormatter();
  const { homeAddress, homeCoordinates, attendanceDays, routes } = passenger;
  const lacksCoordinates = homeAddress !== '' && !homeCoordinates;
  return (
    <>
      <SectionHeader title={t('passenger.section.rides')} />
      <ListGroup>
        <ListRow
          icon={lacksCoordinates ? 'alert-circle' : 'location'}
          color={lacksCoordinates ? 'warning' : undefined}
          title={homeAddress || t('passenger.detail.noHome')}
          subtitle={t(
            lacksCoordinates
              ? 'address.field.notOnMap'
              : 'passenger.field.home',
          )}
          onPress={homeCoordinates ? undefined : onEdit}
        />
        <ListRow
          icon="calendar"
          title={formatWeekdays(attendanceDays) || t('passenger.detail.noDays')}
          subtitle={t('passenger.field.days')}
        />
        {routes.map(route => (
          <ListRow
            key={route.id}
            icon={routeTypeAppearances[route.type].icon}
            title={route.name}
            subtitle={t(`common.routeType.${route.type}`)}
          />
        ))}
        {routes.length === 0 && (
          <ListRow
            icon="map"
            title={t('passenger.list.filter.noRoute')}
            subtitle={t('passenger.detail.noRouteHint')}
          />
        )}
      </ListGroup>
    </>
  );
}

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
