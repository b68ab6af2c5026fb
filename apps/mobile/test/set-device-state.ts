import { act } from '@testing-library/react-native';
import type { DeviceState, FakeDevice } from './fakes/fake-device.ts';

export async function setDeviceState(device: FakeDevice, changes: Partial<DeviceState>) {
  await act(() => device.setState(changes));
}
