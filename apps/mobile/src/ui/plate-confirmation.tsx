import { plateSchema } from '@mobility/domain';
import type { ReactElement } from 'react';
import { PlateBadge } from './plate-badge.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

/** Displays typed `input` as the Cyrillic plate that it means. Renders nothing while it is invalid. */
export function PlateConfirmation({
  input,
  hint,
}: {
  input: string;
  hint: string;
}): ReactElement | null {
  const plate = plateSchema(input);
  if (typeof plate !== 'string') {
    return null;
  }

  return (
    <Row accessible role="status" aria-live="polite" gap="md">
      <PlateBadge plate={plate} />
      <Text variant="caption" color="textSecondary" flex={1}>
        {hint}
      </Text>
    </Row>
  );
}
