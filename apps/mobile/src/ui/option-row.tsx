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

const REGULAR_SIZE = {
  minHeight: SIZES.control,
  paddingVertical: SPACING.xs,
  illustrationWidth: 80,
};
const COMPACT_SIZE = { minHeight: SIZES.touchTarget, paddingVertical: 2, illustrationWidth: 68 };

interface OptionRowProps {
  illustration: IllustrationName;
  title: string;
  subtitle: string;
  /** Follows the title, such as an icon with the seat count. */
  titleAccessory?: ReactNode;
  value: string;
  isSelected: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

/** An illustrated radio button with a price, which moves below the texts when they do not fit. */
export function OptionRow({
  illustration,
  title,
  subtitle,
  titleAccessory,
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
      <Row flex={1} gap="none" canWrap>
        <Column style={styles.texts}>
          <Row gap="xs" canWrap>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </Row>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <Text variant="label">{value}</Text>
      </Row>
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
  texts: { flexGrow: 1, flexBasis: 88, marginRight: SPACING.xs },
  title: { flexShrink: 1 },
});
