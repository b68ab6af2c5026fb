import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { Column } from './column.tsx';
import { Illustration, type IllustrationName } from './illustration.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

/** Fits a title, a two-line message and a button, so that a shorter state centers like that one. */
const MIN_DETAILS_HEIGHT = 144;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  /** For a sheet or a section. Otherwise the state fills its parent. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={isCompact ? styles.compact : styles.full}>
      <Column align="center">
        <Illustration name={illustration} width={isCompact ? 168 : 248} />
      </Column>
      <View
        style={
          isCompact ? styles.compactDetails : [styles.fullDetails, action && styles.withAction]
        }
      >
        <Column align="center" gap="xs">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" align="center" style={styles.message}>
              {message}
            </Text>
          )}
        </Column>
        {action && (
          <View style={styles.action}>
            <Button variant="secondary" size="small" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  full: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compactDetails: { gap: SPACING.sm },
  fullDetails: { gap: SPACING.lg },
  withAction: { minHeight: MIN_DETAILS_HEIGHT },
  message: { maxWidth: 290 },
  action: { minWidth: 200, maxWidth: '100%', alignSelf: 'center', marginTop: SPACING.xs },
});
