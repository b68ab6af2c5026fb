import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';

interface RowProps extends ComponentProps<typeof Column> {
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap = false,
  style,
  ...layoutProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
