import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createCustomer, uploadPhoto } from '../../../test/index.ts';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

async function getStoredMetadata(upload: Uint8Array) {
  const user = await createCustomer(await createTestServer());
  const response = await user.sendRequest(`/photos/${await uploadPhoto(user, upload)}`);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('POST /photos', () => {
  it('removes EXIF data', async () => {
    const upload = createImage(8, 8).withExif({ IFD3: { GPSLatitude: '47/1 55/1 0/1' } });

    expect(await getStoredMetadata(await upload.jpeg().toBuffer())).not.toHaveProperty('exif');
  });

  it('applies the EXIF orientation', async () => {
    const upload = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(upload)).toMatchObject({ width: 20, height: 40 });
  });

  it('converts a large PNG to a JPEG of at most 1,600 pixels', async () => {
    const upload = await createImage(3200, 200).png().toBuffer();

    expect(await getStoredMetadata(upload)).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 100,
    });
  });

  it.each([
    ['an empty body', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ])('rejects %s', async (_kind, body) => {
    await expect(getStoredMetadata(Buffer.from(body))).rejects.toMatchObject({
      code: 'invalid_photo',
    });
  });
});
