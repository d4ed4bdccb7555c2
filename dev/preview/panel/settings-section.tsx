import type { ReactElement } from 'react';
import type { DeviceController } from '../../stand-ins/device-controller';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}

function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <label>
      {props.label}
      <select
        value={props.value}
        onChange={event => props.onChange(event.target.value as Value)}
      >
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

const permissionNames = ['camera', 'location', 'notifications'] as const;

export function SettingsSection({
  controller,
}: {
  controller: DeviceController;
}): ReactElement {
  const state = controller.getState();

  return (
    <section>
      <h2>Phone settings</h2>
      <Choice
        label="Network"
        value={state.isOnline ? 'online' : 'offline'}
        options={['online', 'offline']}
        onChange={value =>
          controller.setState({ isOnline: value === 'online' })
        }
      />
      {permissionNames.map(name => (
        <Choice
          key={name}
          label={`Permission: ${name}`}
          value={state.permissions[name]}
          options={['requestable', 'granted', 'denied']}
          onChange={status =>
            controller.setState({ permissions: { [name]: status } })
          }
        />
      ))}
      <Choice
        label="NFC"
        value={state.nfcAvailability}
        options={['enabled', 'disabled', 'unsupported']}
        onChange={nfcAvailability => controller.setState({ nfcAvailability })}
      />
      <Choice
        label="Language (after a restart)"
        value={state.languageCodes[0] ?? 'en'}
        options={['en', 'es']}
        onChange={code => controller.setState({ languageCodes: [code] })}
      />
      <Choice
        label="Clock (after a restart)"
        value={state.uses24HourClock ? '24-hour' : '12-hour'}
        options={['24-hour', '12-hour']}
        onChange={value =>
          controller.setState({ uses24HourClock: value === '24-hour' })
        }
      />
    </section>
  );
}
