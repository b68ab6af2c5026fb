import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type {
  PhotoPickerAdapter,
  PhotoSource,
  PhotoSubject,
  PickResult,
} from './photo-picker-adapter.ts';

/** The size at which the server stores a photo. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function saveAsJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return jpeg.uri;
}

/** The system's gallery picker needs no permission. */
async function pickPhoto(source: PhotoSource, subject: PhotoSubject): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const cameraType =
    subject === 'portrait' ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType })
    : ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
  const asset = assets?.[0];
  return asset ? { status: 'picked', uri: await saveAsJpeg(asset) } : { status: 'cancelled' };
}

export const systemPhotoPicker: PhotoPickerAdapter = {
  pickPhoto,
  readPhoto: (uri) => new File(uri).bytes(),
};
