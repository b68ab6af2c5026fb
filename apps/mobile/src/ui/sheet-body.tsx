import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScrollFade } from './scroll-fade.tsx';
import { SPACING, type SpacingToken } from './tokens.ts';
import { useScrollOverflow } from './use-scroll-overflow.ts';

interface SheetBodyProps {
  gap: SpacingToken;
  /** Separates the body from a header, also while `children` are scrolled. */
  marginTop?: number;
  hasFooter: boolean;
  children: ReactNode;
}

/** Takes the height of `children`, and scrolls them when the sheet has less room. */
export function SheetBody({ gap, marginTop, hasFooter, children }: SheetBodyProps): ReactElement {
  const { topFadeHeight, bottomFadeHeight, scrollProps } = useScrollOverflow();
  return (
    <View style={[styles.body, { marginTop }]}>
      <ScrollView
        testID="sheet-body"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={{ gap: SPACING[gap], paddingHorizontal: SPACING.lg }}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      <ScrollFade edge="top" height={topFadeHeight} />
      <ScrollFade edge="bottom" height={bottomFadeHeight} hasDivider={hasFooter} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  scrollView: { flexGrow: 0 },
});
