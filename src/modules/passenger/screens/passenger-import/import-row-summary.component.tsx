import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ImportOutcome,
  ImportProblem,
  ImportRow,
} from '../../../../core/api.generated';
import {
  IconBadge,
  type IconName,
  ListRow,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import type { Tone } from '../../../../shared/theme';

export const outcomeAppearances: Record<
  ImportOutcome,
  { icon: IconName; tone: Tone }
> = {
  created: { icon: 'add', tone: 'success' },
  updated: { icon: 'create', tone: 'primary' },
  unchanged: { icon: 'checkmark', tone: 'neutral' },
  invalid: { icon: 'alert', tone: 'danger' },
};

/** Uses the wording for the problem's column where there is one, and else the wording for its code. */
function describeProblem(
  t: TFunction,
  { code, column, value }: ImportProblem,
): string {
  return t(`passenger.import.problem.${code}`, {
    context: column,
    column: t(`passenger.import.column.${column}`),
    value,
  });
}

export function ImportRowSummary({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const summary = t(`passenger.import.rowSummary.${row.outcome}`, {
    rowNumber: row.rowNumber,
    columns: formatList(
      row.changedColumns.map(column => t(`passenger.import.column.${column}`)),
    ),
  });
  const problems = row.problems.map(problem => describeProblem(t, problem));
  return (
    <ListRow
      leading={<IconBadge {...outcomeAppearances[row.outcome]} size={36} />}
      title={row.name || t('passenger.import.noName')}
      subtitle={[summary, ...problems].join('\n')}
    />
  );
}
