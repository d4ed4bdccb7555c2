import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { usePlatform } from '../../../platform/platform.context';
import { useAppSelector } from '../../../store/hooks';
import { DriverContext } from '../driver.context';
import { useTracking } from '../hooks/use-tracking.hook';
import { useWriteSender } from '../hooks/use-write-sender.hook';
import { createPositionStore } from '../services/position-store';
import { selectOpenTrips } from '../store/trip.selectors';
import { useOpenTripPolling } from '../trip.queries';

/** Runs what a driver needs on every screen: the queue, polling and tracking. */
export function DriverProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = usePlatform();
  const hasOpenTrip = useAppSelector(
    state => selectOpenTrips(state).length > 0,
  );
  const [positionStore] = useState(createPositionStore);
  const retrySending = useWriteSender();
  const services = useMemo(
    () => ({ positionStore, retrySending }),
    [positionStore, retrySending],
  );
  useOpenTripPolling();
  useTracking(hasOpenTrip, services);

  useEffect(() => {
    device.setKeepAwake(hasOpenTrip);
    return () => device.setKeepAwake(false);
  }, [device, hasOpenTrip]);

  return <DriverContext value={services}>{children}</DriverContext>;
}
