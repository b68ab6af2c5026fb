import { isUtf8 } from 'node:buffer';
import { ApiError } from '../../../api-error.ts';

/** Returns the text without its byte order mark. */
export function decodeUtf8(file: Uint8Array): string {
  if (!isUtf8(file)) {
    throw new ApiError(
      'validation_failed',
      'The file is not UTF-8 text; save it with UTF-8 encoding ("CSV UTF-8" in a spreadsheet)',
    );
  }
  return new TextDecoder().decode(file);
}
