import sharp from 'sharp';
import { ApiError } from '../../api-error.ts';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_OUTPUT_SIDE_PIXELS = 1600;

// Only camera formats are decoded. SVG in particular could reference other resources.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

/** Re-encodes an upload as an upright JPEG without metadata. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw new ApiError(
      'invalid_photo',
      `The body must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels (${String(error)})`,
    );
  }
}
