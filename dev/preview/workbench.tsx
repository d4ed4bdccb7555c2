import { useRef, useState, type ReactElement } from 'react';
import type { DeviceController } from '../stand-ins/device-controller';
import { Panel } from './panel/panel';
import './workbench.css';

/** The phone in its frame, and the panel beside it. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controller, setController] = useState<DeviceController>();

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        className="phone-frame"
        title="Phone"
        src="/?systemBars"
        onLoad={() =>
          setController(frameRef.current?.contentWindow?.deviceController)
        }
      />
      {controller && (
        <Panel
          controller={controller}
          onRestart={() => frameRef.current?.contentWindow?.location.reload()}
        />
      )}
    </main>
  );
}
