import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CitySkyline } from './city-skyline.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';

const SCREEN_HEIGHT_FRACTION = 0.4;

/** The city skyline with a taxi and the app's name, for the `hero` of a `Screen`. */
export function CityHero(): ReactElement {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;

  return (
    <View style={[styles.hero, { height, paddingTop }]}>
      <CitySkyline />
      <Text variant="title" color="onPrimary">
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: SPACING.xl, paddingHorizontal: SPACING.lg },
});
