import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ImportOutcome,
  PassengerImportReport,
} from '../../../../core/api.generated';
import {
  Banner,
  CardList,
  FilterChips,
  StatRow,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { tones } from '../../../../shared/theme';
import {
  ImportRowSummary,
  outcomeAppearances,
} from './import-row-summary.component';

/** In the order in which they need the coordinator's attention. */
const OUTCOMES: ImportOutcome[] = [
  'invalid',
  'updated',
  'created',
  'unchanged',
];

interface ImportReportProps {
  report: PassengerImportReport;
  isImported: boolean;
}

export function ImportReport({
  report,
  isImported,
}: ImportReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const [filter, setFilter] = useState<ImportOutcome | 'all'>('all');
  const presentOutcomes = OUTCOMES.filter(
    outcome => report[`${outcome}Count`] > 0,
  );
  const rows = useMemo(
    () =>
      (filter === 'all' ? OUTCOMES : [filter]).flatMap(outcome =>
        report.rows.filter(row => row.outcome === outcome),
      ),
    [report, filter],
  );
  return (
    <CardList
      items={rows}
      getKey={row => String(row.rowNumber)}
      renderItem={row => <ImportRowSummary row={row} />}
      header={
        <>
          <StatusBanner report={report} isImported={isImported} />
          <StatRow
            stats={OUTCOMES.map(outcome => ({
              label: t(`passenger.import.outcome.${outcome}`),
              value: report[`${outcome}Count`],
              color: tones[outcomeAppearances[outcome].tone].text,
            }))}
          />
          {report.ignoredHeadings.length > 0 && (
            <Banner
              message={t('passenger.import.ignoredHeadings', {
                headings: formatList(report.ignoredHeadings),
              })}
            />
          )}
          {(presentOutcomes.length > 1 || filter !== 'all') && (
            <FilterChips
              choices={(['all', ...presentOutcomes] as const).map(value => ({
                value,
                label: t(`passenger.import.outcome.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
    />
  );
}

function StatusBanner({ report, isImported }: ImportReportProps): ReactElement {
  const { t } = useTranslation();
  const count = report.invalidCount;
  const writableCount = report.createdCount + report.updatedCount;
  if (isImported) {
    return (
      <Banner
        tone="success"
        title={t('passenger.import.done', { count: writableCount })}
        message={
          count > 0
            ? t('passenger.import.skipped', { count })
            : t('passenger.import.doneMessage')
        }
      />
    );
  }
  const messageWithoutFaults = t(
    writableCount > 0
      ? 'passenger.import.previewMessage'
      : 'passenger.import.upToDate',
  );
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'primary'}
      title={t(
        writableCount > 0
          ? 'passenger.import.previewTitle'
          : 'passenger.import.nothingToImport',
      )}
      message={
        count > 0
          ? t('passenger.import.willSkip', { count })
          : messageWithoutFaults
      }
    />
  );
}
