import type { DeviceState, FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';

// The interface between the browser preview and the scripts that drive it.
declare global {
  /** Set before the bundle loads. */
  var previewSettings: { serverUrl: string; device?: Partial<DeviceState> } | undefined;
  /** Set by the entry point. */
  var fakeDevice: FakeDevice;
}
