import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CitySkyline } from '../../ui/city-skyline.tsx';

/** Fills the area behind the sheet's rounded corners. */
const SHEET_OVERLAP = 16;

interface SkylineBackdropProps {
  sheetHeight: number;
  hasTaxi?: boolean;
}

/** Replaces a full-screen map after the provider has failed. */
export function SkylineBackdrop({
  sheetHeight,
  hasTaxi = false,
}: SkylineBackdropProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={[StyleSheet.absoluteFill, { bottom: sheetHeight - SHEET_OVERLAP }]}>
      {isFocused && <StatusBar style="light" />}
      <CitySkyline hasTaxi={hasTaxi} />
    </View>
  );
}
