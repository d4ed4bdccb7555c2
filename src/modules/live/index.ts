export { LiveUpdates } from './components/live-updates.component';
