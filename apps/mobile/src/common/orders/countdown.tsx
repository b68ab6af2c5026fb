import { formatCountdown } from '@mobility/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useServerTime } from '../../state/use-server-time.ts';
import { Text } from '../../ui/text.tsx';
import type { ColorToken, TextVariant } from '../../ui/tokens.ts';

interface CountdownProps {
  /** An ISO 8601 instant in server time. */
  until: string;
  variant?: TextVariant;
  color?: ColorToken;
}

/** Displays the remaining time as `m:ss`. A tick re-renders only this component. */
export function Countdown(props: CountdownProps): ReactElement {
  // The key makes a new `until` start from the current time instead of the last tick.
  return <RemainingTime key={props.until} {...props} />;
}

function RemainingTime({ until, variant = 'title', color }: CountdownProps): ReactElement {
  const now = useServerTime(millisecondsInSecond);
  return (
    <Text role="timer" variant={variant} color={color} isTabular>
      {formatCountdown(Date.parse(until) - now.getTime())}
    </Text>
  );
}
