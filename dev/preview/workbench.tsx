import { useState, type ReactElement } from 'react';
import { Panel } from './panel/panel';
import './workbench.css';

/** The phone in its frame, and the panel beside it. */
export function Workbench(): ReactElement {
  // A new object for each load, because a reload replaces the controller.
  const [phone, setPhone] = useState<{ window: Window }>();

  return (
    <main className="workbench">
      <iframe
        className="phone-frame"
        title="Phone"
        src="/?systemBars"
        onLoad={event =>
          setPhone({ window: event.currentTarget.contentWindow! })
        }
      />
      {phone && <Panel phoneWindow={phone.window} />}
    </main>
  );
}
