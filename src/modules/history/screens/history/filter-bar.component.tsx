import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChoiceChip,
  type IconName,
  type Option,
  OptionList,
  QueryPlaceholder,
  type QueryState,
  Row,
  Sheet,
} from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';
import { usePassengers } from '../../../passenger';
import { useUsers } from '../../../user';
import { DateRangeForm } from '../../components/date-range-form.component';
import type { DateRange } from '../../domain/date-range';
import { useDescribeRange } from '../../use-describe-range.hook';
import type { HistoryFilter } from './history.view-model';

interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

interface FilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const users = useUsers();
  const passengers = usePassengers();
  // A deactivated driver still has a history.
  const drivers = users.data?.filter(({ role }) => role === 'driver') ?? [];
  return (
    <Row gap="none" isWrapping style={styles.bar}>
      <DateFilter
        value={filter.range}
        onChange={range => onChange({ ...filter, range })}
      />
      <PersonFilter
        title={t('history.filter.driver')}
        icon="bus-outline"
        query={users}
        options={drivers.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        value={filter.driverId}
        onChange={driverId => onChange({ ...filter, driverId })}
      />
      <PersonFilter
        title={t('history.filter.passenger')}
        icon="person-outline"
        query={passengers}
        options={(passengers.data ?? []).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={filter.passengerId}
        onChange={passengerId => onChange({ ...filter, passengerId })}
      />
    </Row>
  );
}

function DateFilter({ value, onChange }: FilterProps<DateRange>): ReactElement {
  const { t } = useTranslation();
  const describeRange = useDescribeRange();
  const [isOpen, setIsOpen] = useState(false);
  const selectRange = (range?: DateRange): void => {
    setIsOpen(false);
    onChange(range);
  };
  return (
    <>
      <ChoiceChip
        role="button"
        icon="calendar-outline"
        label={value ? describeRange(value) : t('history.filter.dates')}
        isSelected={!!value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('history.filter.dates')}
          onClose={() => setIsOpen(false)}
        >
          <DateRangeForm
            initialRange={value}
            submitButton={{ label: t('history.filter.apply') }}
            onSubmit={selectRange}
          />
          {value && (
            <Button
              label={t('history.filter.anyDate')}
              variant="text"
              onPress={selectRange}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

interface PersonFilterProps extends FilterProps<string> {
  title: string;
  icon: IconName;
  query: QueryState;
  options: Option<string>[];
}

const ANYONE = '';

function PersonFilter({
  title,
  icon,
  query,
  options,
  value,
  onChange,
}: PersonFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <ChoiceChip
        role="button"
        icon={icon}
        label={selectedLabel ?? title}
        isSelected={!!value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {query.data === undefined ? (
            <QueryPlaceholder query={query} />
          ) : (
            <OptionList
              role="radio"
              options={[
                { value: ANYONE, label: t('history.filter.anyone') },
                ...options,
              ]}
              selectedValues={[value ?? ANYONE]}
              onPress={personId => {
                setIsOpen(false);
                onChange(personId === ANYONE ? undefined : personId);
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: spacing.sm, marginTop: -spacing.xs },
});
