import type { Trip } from '../../../../core/api.generated';
import { useFormatter, useShareDownload } from '../../../../shared/hooks';
import { downloadTripRecord } from '../../history.repository';

interface TripRecordViewModel {
  isExporting: boolean;
  exportRecord: () => void;
}

export function useTripRecordViewModel(trip: Trip): TripRecordViewModel {
  const { formatDate } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  return {
    isExporting: isSharing,
    exportRecord: () =>
      shareDownload({
        download: api => downloadTripRecord(api, trip.id),
        title: `${trip.name} ${formatDate(trip.date, 'medium')}`,
        extension: 'csv',
      }),
  };
}
