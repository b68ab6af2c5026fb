import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from './clock-slice.ts';

interface ClockReading {
  serverTime: Date;
  offsetMs: number;
}

function readClock(offsetMs: number): ClockReading {
  return { serverTime: new Date(Date.now() + offsetMs), offsetMs };
}

/**
 * Returns server time and re-renders the caller every `intervalMs`. Use a short interval only in
 * the component that displays the time.
 */
export function useServerTime(intervalMs: number): Date {
  const offsetMs = useSelector(selectClockOffsetMs);
  const [reading, setReading] = useState(() => readClock(offsetMs));

  // A new offset is relative to the current device time, not to that of the last tick.
  if (reading.offsetMs !== offsetMs) {
    setReading(readClock(offsetMs));
  }

  useEffect(() => {
    const timer = setInterval(() => setReading(readClock(offsetMs)), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, offsetMs]);

  return reading.serverTime;
}
