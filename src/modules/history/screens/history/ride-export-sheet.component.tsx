import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../shared/components';
import { useShareDownload } from '../../../../shared/hooks';
import { DateRangeForm } from '../../components/date-range-form.component';
import type { DateRange } from '../../domain/date-range';
import { downloadRideRecords } from '../../history.repository';
import { useDescribeRange } from '../../use-describe-range.hook';

/** The API's limit. */
const MAX_EXPORT_DAY_COUNT = 366;

interface RideExportSheetProps {
  initialRange: DateRange | undefined;
  onClose: () => void;
}

export function RideExportSheet({
  initialRange,
  onClose,
}: RideExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const describeRange = useDescribeRange();
  const { shareDownload, isSharing } = useShareDownload();
  return (
    <Sheet
      title={t('history.export.title')}
      subtitle={t('history.export.description')}
      onClose={onClose}
    >
      <DateRangeForm
        initialRange={initialRange}
        maxDayCount={MAX_EXPORT_DAY_COUNT}
        submitButton={{
          label: t('history.export.csv'),
          icon: 'share-outline',
          isLoading: isSharing,
        }}
        onSubmit={range =>
          shareDownload({
            download: api => downloadRideRecords(api, range),
            title: t('history.export.fileTitle', {
              range: describeRange(range),
            }),
            extension: 'csv',
          })
        }
      />
    </Sheet>
  );
}
