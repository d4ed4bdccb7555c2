import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import { Avatar, Icon, ListRow, Row } from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { credentialIcons, listCredentials } from '../../credentials';
import { findAbsenceOnDate } from '../../domain/absence';

interface PassengerRowProps {
  passenger: Passenger;
  today: string;
}

function useSummary({ passenger, today }: PassengerRowProps): string {
  const { t } = useTranslation();
  const { formatDate, formatWeekdays } = useFormatter();
  const absence = findAbsenceOnDate(passenger, today);
  if (absence) {
    const duration = absence.endDate === today ? 'awayToday' : 'awayUntil';
    return t(`passenger.list.${duration}.${absence.period}`, {
      date: formatDate(absence.endDate, 'dayAndMonth'),
    });
  }
  const { routes, assistance, attendanceDays } = passenger;
  const route = routes.find(({ type }) => type === 'morning') ?? routes[0];
  const needs = assistance
    .map(need => t(`common.assistance.${need}`).toLowerCase())
    .join(', ');
  return [
    route?.name ?? t('passenger.list.filter.noRoute'),
    needs || formatWeekdays(attendanceDays),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PassengerRow = memo(function PassengerRowContent(
  props: PassengerRowProps,
): ReactElement {
  const { passenger } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSummary(props);
  const credentials = listCredentials(passenger);
  const credentialNames = credentials.map(method =>
    t(`common.method.${method}`),
  );
  return (
    <ListRow
      aria-label={[passenger.name, summary, ...credentialNames].join(', ')}
      leading={<Avatar name={passenger.name} photoUrl={passenger.photoUrl} />}
      title={passenger.name}
      subtitle={summary}
      trailing={
        <Row gap="xs">
          {credentials.map(method => (
            <Icon
              key={method}
              name={credentialIcons[method]}
              size={18}
              color="primary"
            />
          ))}
        </Row>
      }
      onPress={() =>
        navigation.navigate('PassengerDetail', { passengerId: passenger.id })
      }
    />
  );
});
