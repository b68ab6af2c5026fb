import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
