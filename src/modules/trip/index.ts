export { DriverProvider } from './components/driver-provider.component';
export { useUnsentWriteCount } from './hooks/use-unsent-write-count.hook';
export { tripCacheSlice } from './store/trip-cache.slice';
export { writeQueueSlice } from './store/write-queue.slice';
export { type TripParamList, tripScreens } from './trip.routes';
