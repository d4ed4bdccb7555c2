import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, MultiSelectField } from '../../../shared/components';
import { useDescribeError } from '../../../shared/hooks';
import { usePassengers } from '../../passenger';

interface LinkedPassengersFieldProps {
  passengerIds: string[];
  onChange: (passengerIds: string[]) => void;
}

export function LinkedPassengersField({
  passengerIds,
  onChange,
}: LinkedPassengersFieldProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const { data: passengers, error } = usePassengers();
  return (
    <MultiSelectField
      label={t('user.person.passengers')}
      hint={t('user.person.passengersHint')}
      error={error && !passengers ? describeError(error) : undefined}
      placeholder={t('user.person.passengersPlaceholder')}
      emptyMessage={
        passengers ? t('user.person.noPassengers') : t('common.loading')
      }
      icon="heart-outline"
      options={(passengers ?? []).map(({ id, name, photoUrl }) => ({
        value: id,
        label: name,
        leading: <Avatar name={name} photoUrl={photoUrl} size={40} />,
      }))}
      values={passengerIds}
      onChange={onChange}
    />
  );
}
