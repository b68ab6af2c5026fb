import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from './heading.tsx';
import { ScreenFooter } from './screen-footer.tsx';
import { ScreenHeader } from './screen-header.tsx';
import { ScreenScrollBody } from './screen-scroll-body.tsx';
import { useTheme } from './theme.tsx';
import { SPACING, type SpacingToken } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

/** The scroll offset from which the first line of the large title is no longer legible. */
const TITLE_HIDDEN_OFFSET = 16;

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Fades into the header when a `scroll` body scrolls. Defaults to `title`. */
  headerTitle?: string;
  onBack?: () => void;
  /** Displayed between the back button and `headerAction`. */
  headerContent?: ReactNode;
  headerAction?: ReactNode;
  /** Replaces the header, and extends under the status bar. */
  hero?: ReactNode;
  /** `scroll` pads and scrolls `children`. With `list`, they pad and scroll themselves. */
  body?: 'scroll' | 'list';
  /** The space between the children of a `scroll` body. */
  gap?: SpacingToken;
  /** Enables pull to refresh in a `scroll` body. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerTitle = title,
  onBack,
  headerContent,
  headerAction,
  hero,
  body = 'scroll',
  gap = 'md',
  onRefresh,
  isRefreshing,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { keyboardOverlap } = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);

  const heading = title !== undefined && (
    <View style={styles.heading}>
      <Heading variant="title" title={title} subtitle={subtitle} />
    </View>
  );

  return (
    <View
      style={[
        styles.fill,
        { paddingTop: hero ? 0 : insets.top, backgroundColor: colors.background },
      ]}
    >
      {!hero && (
        <ScreenHeader
          onBack={onBack}
          title={isScrolled ? headerTitle : undefined}
          content={headerContent}
          action={headerAction}
        />
      )}
      {body === 'scroll' ? (
        <ScreenScrollBody
          hero={hero}
          footer={footer}
          onScroll={(offsetY) => setIsScrolled(offsetY >= TITLE_HIDDEN_OFFSET)}
          onRefresh={onRefresh}
          isRefreshing={isRefreshing}
        >
          {heading}
          <View style={[styles.content, { gap: SPACING[gap] }]}>{children}</View>
        </ScreenScrollBody>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-keyboardOverlap}
          style={styles.fill}
        >
          {hero}
          {heading}
          <View style={styles.fill}>{children}</View>
          <ScreenFooter hasDivider={Boolean(footer)}>{footer}</ScreenFooter>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
