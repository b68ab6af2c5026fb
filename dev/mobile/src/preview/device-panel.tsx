import { type Address, CITY_CENTER, formatPhone } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import type { FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';
import { type ReactElement, useSyncExternalStore } from 'react';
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
      <section>
        <h2>Location</h2>
        {LOCATIONS.map(({ label, lat, lng }) => (
          <label key={label}>
            <input
              type="radio"
              checked={state.position.lat === lat}
              onChange={() => device.setState({ position: { lat, lng } })}
            />
            {label}
          </label>
        ))}
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSIONS.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key] === 'granted'}
              onChange={({ target }) =>
                device.setState({ [key]: target.checked ? 'granted' : 'denied' })
              }
            />
            {label}
          </label>
        ))}
      </section>
      <section>
        <h2>Network</h2>
        {FLAGS.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) => device.setState({ [key]: target.checked })}
            />
            {label}
          </label>
        ))}
      </section>
    </aside>
  );
}
