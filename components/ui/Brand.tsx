import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from './palette';

/** Fills its parent with the purple gradient. */
export function BrandGradient() {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette['hero-top'], palette['hero-middle']]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The Q of the app icon, for a purple background. */
export function BrandMark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="264 258 496 496">
      <G fill="none" strokeWidth={76} strokeLinecap="round">
        <Path
          stroke={palette.white}
          d="M462 322A190 190 0 0 0 327 554A190 190 0 0 0 560 689M590 584 700 694"
        />
        <Path stroke={palette['hero-good']} d="M560 322A190 190 0 0 1 695 554" />
      </G>
    </Svg>
  );
}

/** The app icon. */
export function BrandTile({ size }: { size: number }) {
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <BrandGradient />
      <View>
        <BrandMark size={size * 0.62} />
      </View>
    </View>
  );
}
