import { useTranslation } from 'react-i18next';
import {
  getStopNumber,
  type Itinerary,
} from '../../../shared/domain/itinerary';

/** "Stop 3 of 7", or that no stop remains. */
export function useDescribeProgress(itinerary: Itinerary): string {
  const { t } = useTranslation();
  const { currentStop, stops } = itinerary;
  return currentStop
    ? t('trip.stopPosition', {
        number: getStopNumber(itinerary, currentStop),
        total: stops.length,
      })
    : t('trip.noStopsLeft');
}
