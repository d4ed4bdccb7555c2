import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { filterByQuery } from '../domain/search';
import { AppText } from './app-text.component';
import { OptionRow } from './option-row.component';
import { SearchField } from './text-field.component';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  selectedValues: Value[];
  onPress: (value: Value) => void;
  emptyMessage?: string;
}

const MIN_SEARCHABLE_COUNT = 9;
/** A sheet sizes itself to its content, so a long list is narrowed by search, not virtualised. */
const MAX_VISIBLE_COUNT = 30;

/** The content of a selection sheet. */
export function OptionList<Value extends string>({
  role,
  options,
  selectedValues,
  onPress,
  emptyMessage,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Options that were selected on opening come first in a list that is cut.
  const [initialValues] = useState(selectedValues);
  const orderedOptions =
    options.length > MAX_VISIBLE_COUNT
      ? [
          ...options.filter(option => initialValues.includes(option.value)),
          ...options.filter(option => !initialValues.includes(option.value)),
        ]
      : options;
  const matches = filterByQuery(
    orderedOptions,
    query,
    option => `${option.label} ${option.description ?? ''}`,
  );
  return (
    <View>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.slice(0, MAX_VISIBLE_COUNT).map(option => (
        <OptionRow
          key={option.value}
          role={role}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
      {matches.length === 0 && (
        <AppText color="textSecondary" isCentered>
          {(options.length === 0 && emptyMessage) || t('common.noMatches')}
        </AppText>
      )}
      {matches.length > MAX_VISIBLE_COUNT && (
        <AppText color="textSecondary" isCentered>
          {t('common.moreMatches', {
            hiddenCount: matches.length - MAX_VISIBLE_COUNT,
          })}
        </AppText>
      )}
    </View>
  );
}
