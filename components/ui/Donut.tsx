import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette, type Colour } from './palette';
import { useEntrance } from './Rise';
import { TAPS } from './taps';

export interface Slice {
  id: string;
  value: number;
  colour: Colour;
}

interface Props {
  slices: readonly Slice[];
  size: number;
  /** The ring's colour while there is nothing to show. */
  track?: Colour;
  /** In the middle. */
  children?: ReactNode;
}

const THICKNESS = 13;

export function Donut({ slices, size, track = 'inset', children }: Props) {
  const palette = usePalette();
  const progress = useEntrance(450);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${(progress.get() - 1) * 70}deg` }] }));
  const radius = size / 2;
  const arcs = pie<Slice>()
    .sort(null)
    .padAngle(0.06)
    .value(({ value }) => value)(slices.filter(({ value }) => value > 0));
  const draw = arc().cornerRadius(THICKNESS / 2);

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View aria-hidden style={turning}>
        <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
          {arcs.length === 0 && (
            <Circle r={radius - THICKNESS / 2} fill="none" stroke={palette[track]} strokeWidth={THICKNESS} />
          )}
          {arcs.map(({ data, ...angles }) => (
            <Path
              key={data.id}
              d={draw({ ...angles, outerRadius: radius, innerRadius: radius - THICKNESS }) ?? ''}
              fill={palette[data.colour]}
            />
          ))}
        </Svg>
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center px-4" style={TAPS.none}>
        {children}
      </View>
    </View>
  );
}
