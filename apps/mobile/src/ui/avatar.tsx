import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

const LARGE_INITIAL_FROM_SIZE = 64;

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: number;
}

/** The initial of `name` stays visible until `source` has loaded, and if it fails to load. */
export function Avatar({ name, source, size = 48 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.accentSurface }]}
    >
      <Text
        variant={size < LARGE_INITIAL_FROM_SIZE ? 'section' : 'title'}
        color="accent"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
      {source && (
        <Image source={source} contentFit="cover" alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.full,
  },
});
