import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../core/api.generated';
import { usePlatform } from '../../../platform/platform.context';
import { useToast } from '../../../shared/hooks';
import { getDirectionsUrl } from '../domain/position';

/** Returns the function that hands a destination to Google Maps. */
export function useOpenDirections(): (destination: Coordinates) => void {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { showFailure } = useToast();
  return destination => {
    device
      .openUrl(getDirectionsUrl(destination))
      .catch(() => showFailure(t('trip.navigation.mapsFailed')));
  };
}
