import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { ProgressRing } from './progress-ring.tsx';
import { Text } from './text.tsx';

interface CountdownRingProps {
  /** The accessible name. */
  label: string;
  /** The ring moves continuously when this updates once a second. */
  remainingMs: number;
  totalMs: number;
}

export function CountdownRing({ label, remainingMs, totalMs }: CountdownRingProps): ReactElement {
  return (
    <ProgressRing
      role="timer"
      aria-label={label}
      fraction={remainingMs / totalMs}
      size={68}
      strokeWidth={6}
      color="bonus"
      durationMs={millisecondsInSecond}
    >
      <Text variant="heading" isTabular>
        {Math.max(0, Math.ceil(remainingMs / millisecondsInSecond))}
      </Text>
    </ProgressRing>
  );
}
