import Ionicons from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

/** Draws a status bar and a home indicator. preview.css derives the safe area from them. */
export function SystemBars(): ReactElement {
  const time = new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <time data-time={time} />
        <Ionicons name="cellular" size={16} color="currentColor" />
        <Ionicons name="wifi" size={16} color="currentColor" />
        <Ionicons name="battery-full" size={22} color="currentColor" />
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
