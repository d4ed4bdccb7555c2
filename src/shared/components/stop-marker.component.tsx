import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../platform/map';
import {
  getStopName,
  getStopNumber,
  isSkipped,
  type Itinerary,
} from '../domain/itinerary';
import type { StopProgress } from '../domain/stop-progress';
import { Marker } from './marker.component';

export function StopMarker({
  itinerary,
  stop,
}: {
  itinerary: Itinerary;
  stop: StopProgress;
}): ReactElement {
  if (isSkipped(stop)) {
    return <Marker content="remove" color="textMuted" />;
  }
  if (stop.isFinal) {
    return <Marker content="checkmark" color="success" />;
  }
  return (
    <Marker
      content={
        stop.stop.kind === 'centre'
          ? 'business'
          : getStopNumber(itinerary, stop)
      }
      color={stop === itinerary.currentStop ? 'primary' : 'textSecondary'}
    />
  );
}

/** One map marker for each stop of `itinerary`. */
export function useStopMarkers(itinerary: Itinerary): MapMarker[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      itinerary.stops.map(stop => {
        const number = getStopNumber(itinerary, stop);
        const isCurrent = stop === itinerary.currentStop;
        return {
          key: [
            stop.key,
            number,
            isCurrent,
            stop.isFinal,
            isSkipped(stop),
          ].join(),
          coordinates: stop.stop,
          icon: <StopMarker itinerary={itinerary} stop={stop} />,
          accessibilityLabel: t('common.stop.marker', {
            number,
            name: getStopName(stop),
          }),
        };
      }),
    [itinerary, t],
  );
}
