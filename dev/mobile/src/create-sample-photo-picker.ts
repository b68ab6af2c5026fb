import type { PhotoPickerAdapter } from '@mobility/mobile/src/adapters/photo-picker/photo-picker-adapter.ts';
import type { FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';
import { Asset } from 'expo-asset';
import ky from 'ky';
import licence from '../assets/licence.jpg';
import portrait from '../assets/portrait.jpg';
import vehicle from '../assets/vehicle.jpg';

const SAMPLE_PHOTOS = { licence, portrait, vehicle };

/** Picks a drawing of the requested subject. */
export function createSamplePhotoPicker(device: FakeDevice): PhotoPickerAdapter {
  return {
    async pickPhoto(source, subject) {
      if (source === 'camera' && device.state.cameraPermission === 'denied') {
        return { status: 'denied' };
      }
      const asset = await Asset.fromModule(SAMPLE_PHOTOS[subject]).downloadAsync();
      return { status: 'picked', uri: asset.uri };
    },
    readPhoto: async (uri) => new Uint8Array(await ky.get(uri).arrayBuffer()),
  };
}
