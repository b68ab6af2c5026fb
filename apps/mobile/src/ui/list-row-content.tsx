import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './column.tsx';
import { IconBadge } from './icon-badge.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorToken, SIZES, SPACING } from './tokens.ts';
import type { Tone } from './tones.ts';

export interface ListRowContentProps {
  /** A string or nested `Text` elements, as is `subtitle`. */
  title: ReactNode;
  titleColor?: ColorToken;
  titleLineCount?: number;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** An alternative to `icon`, such as an avatar. */
  leading?: ReactNode;
  hasDivider?: boolean;
}

/** The layout that all rows share. `children` follow the text. */
export function ListRowContent({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount,
  icon,
  iconTone,
  leading,
  hasDivider = false,
  children,
}: ListRowContentProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      {icon ? <IconBadge icon={icon} tone={iconTone} /> : leading}
      <View
        style={[styles.body, hasDivider && { borderBottomWidth: 1, borderColor: colors.border }]}
      >
        <Column flex={1}>
          <Text variant="label" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </Column>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
