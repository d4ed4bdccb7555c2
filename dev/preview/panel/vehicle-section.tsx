import type { ReactElement } from 'react';
import type { DeviceController } from '../../stand-ins/device-controller';
import { defaultDeviceState } from '../../stand-ins/device-state';
import type { CurrentTrip } from './backend';

interface VehicleSectionProps {
  controller: DeviceController;
  stops: CurrentTrip['stops'];
}

export function VehicleSection(props: VehicleSectionProps): ReactElement {
  const { controller, stops } = props;
  const destinations = [
    { id: 'depot', label: 'Depot', position: defaultDeviceState.position },
    ...stops.map(({ id, label, lat, lng }) => ({
      id,
      label,
      position: { lat, lng },
    })),
    { id: 'no-signal', label: 'No GPS signal', position: null },
  ];

  return (
    <section>
      <h2>Move the vehicle</h2>
      <div className="row">
        {destinations.map(({ id, label, position }) => (
          <button key={id} onClick={() => controller.setState({ position })}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
