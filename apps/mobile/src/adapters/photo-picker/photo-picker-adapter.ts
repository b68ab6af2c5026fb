export type PhotoSource = 'camera' | 'gallery';

/** A portrait opens the front camera. */
export type PhotoSubject = 'licence' | 'portrait' | 'vehicle';

export type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPickerAdapter {
  /** The picked photo is a JPEG that is small enough to upload, and `uri` can be displayed. */
  pickPhoto: (source: PhotoSource, subject: PhotoSubject) => Promise<PickResult>;
  readPhoto: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
}
