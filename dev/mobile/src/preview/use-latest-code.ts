import { noop } from 'es-toolkit';
import ky from 'ky';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

interface SentCode {
  phone?: string;
  code?: string;
}

/** Returns the latest sign-in code of the development server. Its fields are unset before the first. */
export function useLatestCode(serverUrl: string): SentCode {
  const [sentCode, setSentCode] = useState<SentCode>({});

  useEffect(() => {
    const timer = setInterval(() => {
      ky.get(`${serverUrl}/dev/latest-code`, { retry: 0 }).json<SentCode>().then(setSentCode, noop);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl]);

  return sentCode;
}
