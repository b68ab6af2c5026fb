import { type Address, CITY_CENTER, formatPhone } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import type { FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';
import { type ReactElement, useSyncExternalStore } from 'react';
import { LinkingOutput } from './linking-output.tsx';
import { useLatestCode } from './use-latest-code.ts';

const LOCATIONS: Address[] = [
  STATE_DEPARTMENT_STORE,
  { ...CITY_CENTER, label: 'Sükhbaatar Square' },
  NARANTUUL_MARKET,
  { lat: 47.8865, lng: 106.9115, label: 'Zaisan' },
  { lat: 47.707, lng: 106.953, label: 'Zuunmod (outside the zones)' },
];

const PERMISSIONS = [
  { key: 'locationPermission', label: 'Location' },
  { key: 'notificationPermission', label: 'Notifications' },
  { key: 'cameraPermission', label: 'Camera' },
] as const;

const FLAGS = [
  { key: 'isOnline', label: 'Connected' },
  { key: 'isWebSocketBlocked', label: 'WebSocket blocked' },
  { key: 'isMapFailing', label: 'Map provider down' },
] as const;

/** Displays the sign-in code and controls the fake device. A popover can leave the phone's frame. */
export function DevicePanel({
  device,
  serverUrl,
}: {
  device: FakeDevice;
  serverUrl: string;
}): ReactElement {
  const state = useSyncExternalStore(
    (onChange) => device.subscribe(onChange),
    () => device.state,
  );
  const { phone, code } = useLatestCode(serverUrl);

  return (
    <aside
      className="device-panel"
      aria-label="Development panel"
      popover="manual"
      ref={(panel) => panel?.showPopover()}
    >
      <section>
        <h2>Sign-in code</h2>
        <output>{code ?? '––––––'}</output>
        <p>
          {phone ? `Sent to ${formatPhone(phone)}` : 'Enter any mobile number, such as 9911 2233.'}
        </p>
      </section>
      <LinkingOutput state={state} />
      <section>
        <h2>Location</h2>
        {LOCATIONS.map(({ label, lat, lng }) => (
          <PanelOption
            key={label}
            type="radio"
            label={label}
            isChecked={state.position.lat === lat}
            onChange={() => device.setState({ position: { lat, lng } })}
          />
        ))}
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSIONS.map(({ key, label }) => (
          <PanelOption
            key={key}
            type="checkbox"
            label={label}
            isChecked={state[key] === 'granted'}
            onChange={(isGranted) => device.setState({ [key]: isGranted ? 'granted' : 'denied' })}
          />
        ))}
      </section>
      <section>
        <h2>Network</h2>
        {FLAGS.map(({ key, label }) => (
          <PanelOption
            key={key}
            type="checkbox"
            label={label}
            isChecked={state[key]}
            onChange={(isChecked) => device.setState({ [key]: isChecked })}
          />
        ))}
      </section>
    </aside>
  );
}

interface PanelOptionProps {
  type: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function PanelOption({ type, label, isChecked, onChange }: PanelOptionProps): ReactElement {
  return (
    <label>
      <input
        type={type}
        aria-label={label}
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}
