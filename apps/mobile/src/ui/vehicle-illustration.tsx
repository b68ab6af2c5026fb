import type { VehicleCategory, VehicleColour } from '@mobility/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import car from '../../assets/vehicles/car.svg';
import truck1_5 from '../../assets/vehicles/truck-1-5.svg';
import truck5 from '../../assets/vehicles/truck-5.svg';
import van from '../../assets/vehicles/van.svg';
import xl from '../../assets/vehicles/xl.svg';

/** Each drawing is transparent within its entry of `BODY_PATHS`, apart from the shading. */
const DRAWINGS: Record<VehicleCategory, number> = { car, xl, van, truck1_5, truck5 };

const BODY_PATHS: Record<VehicleCategory, string> = {
  car: 'M13 79q-4-1-4-7l1-15q0-5 5-6l19-2q17-14 34-17q22-3 42 0q13 3 32 18q28 2 43 8q7 3 7 10v7q0 5-6 6H30z',
  xl: 'M14 80q-5-1-5-7V52q1-16 7-27l-3-3q60-4 108-1q14 2 37 24q19 3 29 9q5 3 5 10v11q0 6-6 6z',
  van: 'M18 81q-5 0-5-6V24q0-8 8-8h112q10 0 16 8l18 23q13 4 18 9q3 3 3 9v10q0 6-6 6z',
  truck1_5: 'M138 81V30q0-4 4-4h22q7 0 10 7l9 20q2 4 2 9V76q0 5-5 5z',
  truck5: 'M147 81V28q0-4 4-4h22q7 0 10 7l9 20q2 4 2 9V76q0 5-5 5z',
};

const BODY_FILLS: Record<VehicleColour, string> = {
  white: '#F4F6FA',
  silver: '#C3CBD8',
  grey: '#7F8A9E',
  black: '#272D38',
  blue: '#2F66F2',
  red: '#D92D28',
  green: '#22A565',
  yellow: '#FFC72C',
  brown: '#8A5A36',
};

interface VehicleIllustrationProps {
  category: VehicleCategory;
  colour?: VehicleColour;
}

/** A decorative drawing of a vehicle in its registered colour. It fills its parent's width. */
export function VehicleIllustration({
  category,
  colour = 'silver',
}: VehicleIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 200 100">
        <Path d={BODY_PATHS[category]} fill={BODY_FILLS[colour]} />
      </Svg>
      <Image
        source={DRAWINGS[category]}
        contentFit="contain"
        alt=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 2 },
});
