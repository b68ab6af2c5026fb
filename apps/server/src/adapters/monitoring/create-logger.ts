import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Writes one JSON object per line to `destination`, which defaults to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination,
  );
}
