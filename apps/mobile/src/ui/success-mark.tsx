import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from './icon-badge.tsx';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

export function SuccessMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: colors.successSurface }]}>
      <IconBadge icon={Check} tone="successSolid" size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 14, borderRadius: RADII.full },
});
