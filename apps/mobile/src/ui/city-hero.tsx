import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ILLUSTRATION_ASSETS } from './illustration-assets.ts';
import { Illustration } from './illustration.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { SPACING } from './tokens.ts';

const SCREEN_HEIGHT_FRACTION = 0.4;

/** The city skyline with a taxi and the app's name, for the `hero` of a `Screen`. */
export function CityHero(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;

  return (
    <View style={[styles.hero, { height, paddingTop, backgroundColor: colors.primary }]}>
      <Image
        source={ILLUSTRATION_ASSETS.cityHero}
        contentFit="cover"
        contentPosition="bottom"
        alt=""
        style={StyleSheet.absoluteFill}
      />
      <Text variant="title" color="onPrimary">
        {t('common.appName')}
      </Text>
      <View style={styles.taxi}>
        <Illustration name="standard" width={184} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    marginBottom: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  taxi: { alignSelf: 'center' },
});
