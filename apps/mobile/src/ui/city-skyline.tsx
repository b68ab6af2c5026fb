import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATION_ASSETS } from './illustration-assets.ts';
import { Illustration } from './illustration.tsx';
import { useTheme } from './theme.tsx';
import { SPACING } from './tokens.ts';

/** Fills its parent with the city illustration. `hasTaxi` draws a taxi on the road at its bottom. */
export function CitySkyline({ hasTaxi = true }: { hasTaxi?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.skyline, { backgroundColor: colors.primary }]}>
      <Image
        source={ILLUSTRATION_ASSETS.cityHero}
        contentFit="cover"
        contentPosition="bottom"
        alt=""
        style={StyleSheet.absoluteFill}
      />
      {hasTaxi && <Illustration name="standard" width={184} />}
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACING.md },
});
