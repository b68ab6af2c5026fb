import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from './clock-slice.ts';

/**
 * Returns server time and re-renders the caller every `intervalMs`. Use a short interval only in
 * the component that displays the time.
 */
export function useServerTime(intervalMs: number): Date {
  const offsetMs = useSelector(selectClockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}
