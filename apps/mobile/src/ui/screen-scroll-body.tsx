import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { Column } from './column.tsx';
import { ScreenFooter } from './screen-footer.tsx';
import { ScrollFade } from './scroll-fade.tsx';
import { useTheme } from './theme.tsx';
import { SPACING } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';
import { useScrollOverflow } from './use-scroll-overflow.ts';

/** The space below the caret for the rest of the focused field and its error. */
const CARET_MARGIN = 48;

interface ScreenScrollBodyProps {
  hero: ReactNode;
  footer: ReactNode;
  onScroll: (offsetY: number) => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

/** Moves `footer` up with the keyboard and scrolls the focused field above both. */
export function ScreenScrollBody({
  hero,
  footer,
  onScroll,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenScrollBodyProps): ReactElement {
  const { colors } = useTheme();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const { topFadeHeight, bottomFadeHeight, scrollProps } = useScrollOverflow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <Column flex={1}>
        <KeyboardAwareScrollView
          testID="screen-scroll-body"
          bottomOffset={footerHeight + CARET_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.textSecondary}
              />
            )
          }
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: footer ? SPACING.lg : paddingBottom,
          }}
          {...scrollProps}
          onScroll={(event) => {
            scrollProps.onScroll?.(event);
            onScroll(event.nativeEvent.contentOffset.y);
          }}
        >
          {hero}
          {children}
        </KeyboardAwareScrollView>
        {!hero && <ScrollFade edge="top" height={topFadeHeight} />}
        {Boolean(footer) && <ScrollFade edge="bottom" height={bottomFadeHeight} hasDivider />}
      </Column>
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter hasDivider={isKeyboardVisible}>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
