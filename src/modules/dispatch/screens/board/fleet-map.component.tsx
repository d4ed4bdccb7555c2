import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place, TripSummary } from '../../../../core/api.generated';
import { ExpandableMap, Marker } from '../../../../shared/components';
import { useVehicleMarkers } from '../../components/vehicle-markers.component';

interface FleetMapProps {
  centre: Place | undefined;
  trips: TripSummary[];
  now: number;
}

export function FleetMap({
  centre,
  trips,
  now,
}: FleetMapProps): ReactElement | null {
  const { t } = useTranslation();
  const vehicleMarkers = useVehicleMarkers(trips, now);
  const centreMarkers = centre
    ? [
        {
          key: 'centre',
          coordinates: centre,
          icon: <Marker content="business" color="text" />,
          accessibilityLabel: t('dispatch.board.centre'),
        },
      ]
    : [];
  const markers = [...centreMarkers, ...vehicleMarkers];
  return markers.length > 0 ? (
    <ExpandableMap
      title={t('dispatch.board.mapTitle')}
      markers={markers}
      focusPoints={markers.map(marker => marker.coordinates)}
    />
  ) : null;
}
