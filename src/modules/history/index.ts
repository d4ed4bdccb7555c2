export { NoteForm } from './components/note-form.component';
export { TripCard } from './components/trip-card.component';
export { getTripQueryKey, useTrip } from './history.queries';
export { listTrips } from './history.repository';
export { type HistoryParamList, historyScreens } from './history.routes';
export { HistoryScreen } from './screens/history/history.screen';
