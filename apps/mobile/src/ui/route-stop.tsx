import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { type StopKind, StopSymbol } from './stop-symbol.tsx';
import { useTheme } from './theme.tsx';
import { SIZES } from './tokens.ts';

interface RouteStopProps {
  kind: StopKind;
  /** Draws this stop's half of the line between the pickup and the drop-off. */
  hasConnector?: boolean;
  children: ReactNode;
}

export function RouteStop({ kind, hasConnector = true, children }: RouteStopProps): ReactElement {
  const { colors } = useTheme();
  const connectorStyle = hasConnector && { backgroundColor: colors.border };
  return (
    <Row gap="md" align="stretch" style={styles.stop}>
      <Column align="center" gap="xs">
        <View style={[styles.connector, kind === 'dropoff' && connectorStyle]} />
        <StopSymbol kind={kind} />
        <View style={[styles.connector, kind === 'pickup' && connectorStyle]} />
      </Column>
      <Row flex={1}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stop: { minHeight: SIZES.touchTarget },
  connector: { flex: 1, width: 2 },
});
