import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING } from './tokens.ts';

export const sheetStyles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  header: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
