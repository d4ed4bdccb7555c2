import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip, VerificationEvent } from '../../../../core/api.generated';
import type { MapMarker } from '../../../../platform/map';
import { MapDialog, Marker } from '../../../../shared/components';
import { getDistanceMetres } from '../../../../shared/domain/geometry';
import { getStopName } from '../../../../shared/domain/itinerary';
import { useFormatter } from '../../../../shared/hooks';

interface EventMapProps {
  trip: Trip;
  event: VerificationEvent;
  onClose: () => void;
}

/** Where the vehicle was when `event` was recorded, beside the event's stop. */
export function EventMap({
  trip,
  event,
  onClose,
}: EventMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatter();
  if (event.lat === null || event.lng === null) {
    return null;
  }
  const position = { lat: event.lat, lng: event.lng };
  const stop = trip.stopSnapshot.find(({ id }) => id === event.stopId);
  const markers: MapMarker[] = [
    {
      key: 'event',
      coordinates: position,
      icon: <Marker content="bus" size={38} />,
      accessibilityLabel: t('history.event.position'),
    },
  ];
  const details = [t(`common.action.${event.action}`), formatTime(event.at)];
  if (stop) {
    markers.unshift({
      key: 'stop',
      coordinates: stop,
      icon: (
        <Marker
          content={stop.kind === 'centre' ? 'business' : 'home'}
          color="text"
        />
      ),
      accessibilityLabel: getStopName({ stop }),
    });
    details.push(
      t('history.event.distance', {
        distance: formatDistance(getDistanceMetres(position, stop)),
      }),
    );
  }
  return (
    <MapDialog
      title={event.passengerName}
      subtitle={details.join(' · ')}
      markers={markers}
      focusPoints={markers.map(marker => marker.coordinates)}
      onClose={onClose}
    />
  );
}
