import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { Illustration, type IllustrationName } from './illustration.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { SIZES, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useFrameStyle } from './use-frame-style.ts';
import { useIsShortScreen } from './use-is-short-screen.ts';

const REGULAR_SIZE = { minHeight: SIZES.row, paddingVertical: SPACING.xs, illustrationWidth: 80 };
const COMPACT_SIZE = { minHeight: SIZES.touchTarget, paddingVertical: 2, illustrationWidth: 68 };

interface OptionRowProps {
  illustration: IllustrationName;
  title: string;
  subtitle: string;
  /** Follows the subtitle, such as an icon with the seat count. */
  subtitleAccessory?: ReactNode;
  value: string;
  isSelected: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

/** An illustrated radio button with a price, which moves below the title when they do not fit. */
export function OptionRow({
  illustration,
  title,
  subtitle,
  subtitleAccessory,
  value,
  isSelected,
  ...touchableProps
}: OptionRowProps): ReactElement {
  const frameStyle = useFrameStyle(isSelected ? 'selected' : 'plain');
  const { illustrationWidth, ...sizeStyle } = useIsShortScreen() ? COMPACT_SIZE : REGULAR_SIZE;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.row, sizeStyle, frameStyle]}
      {...touchableProps}
    >
      <Illustration name={illustration} width={illustrationWidth} />
      <Column flex={1}>
        <Row gap="none" justify="space-between" canWrap>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="label">{value}</Text>
        </Row>
        <Row gap="xs" canWrap>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {subtitleAccessory}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: 88, marginRight: SPACING.xs },
});
