import type { LocationFix } from '@mobility/domain';
import type { AppThunk } from '../../../api/app-thunk.ts';
import type { RequestResult } from '../../../api/http-client.ts';
import { sendRequest } from '../../../api/send-request.ts';

export function postLocations(locations: LocationFix[]): AppThunk<Promise<RequestResult>> {
  return sendRequest(
    { method: 'POST', path: '/driver/locations', json: { locations } },
    'background',
  );
}
