import { arc, pie, type PieArcDatum } from 'd3-shape';
import { useRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette, type Colour } from './palette';
import { useEntrance } from './Rise';
import { TAPS } from './taps';

export interface Slice<Id extends string = string> {
  id: Id;
  value: number;
  colour: Colour;
}

interface Props<Id extends string> {
  slices: readonly Slice<Id>[];
  size: number;
  /** The ring's colour if no slice has a positive value. */
  track?: Colour;
  /** Dims all other slices. */
  selectedId?: Id;
  /** Slices are hidden from screen readers and can be narrow, so the caller must offer equivalent controls. */
  onSlicePress?(id: Id): void;
  /** Rendered in the centre. */
  children?: ReactNode;
}

const THICKNESS = 13;
/** The width of the band that accepts taps, measured inwards from the outer edge. */
const HIT_THICKNESS = 44;
const DIMMED_OPACITY = 0.25;
const FULL_TURN = 2 * Math.PI;

/** Returns the id of the slice at `x`, `y` relative to the centre, or undefined if the point is off the ring. */
function findSliceId<Id extends string>(
  arcs: PieArcDatum<Slice<Id>>[],
  radius: number,
  x: number,
  y: number,
) {
  const distance = Math.hypot(x, y);
  if (distance < radius - HIT_THICKNESS || distance > radius + THICKNESS) return undefined;
  // d3 measures angles clockwise from the top.
  const angle = (Math.atan2(x, -y) + FULL_TURN) % FULL_TURN;
  return arcs.find(({ endAngle }) => angle <= endAngle)?.data.id;
}

export function Donut<Id extends string>(props: Props<Id>) {
  const { slices, size, track = 'inset', selectedId, onSlicePress, children } = props;
  const palette = usePalette();
  const pressedId = useRef<Id>(undefined);
  const progress = useEntrance(450);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(progress.get() - 1) * 70}deg` }],
  }));
  const radius = size / 2;
  const arcs = pie<Slice<Id>>()
    .sort(null)
    .padAngle(0.06)
    .value(({ value }) => value)(slices.filter(({ value }) => value > 0));
  const buildPath = arc().cornerRadius(THICKNESS / 2);

  function handlePressIn({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    pressedId.current = findSliceId(arcs, radius, locationX - radius, locationY - radius);
  }

  function handlePress() {
    if (pressedId.current) onSlicePress?.(pressedId.current);
  }

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View aria-hidden style={rotationStyle}>
        <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
          {arcs.length === 0 && (
            <Circle r={radius - THICKNESS / 2} fill="none" stroke={palette[track]} strokeWidth={THICKNESS} />
          )}
          {arcs.map(({ data, ...angles }) => (
            <Path
              key={data.id}
              d={buildPath({ ...angles, outerRadius: radius, innerRadius: radius - THICKNESS }) ?? ''}
              fill={palette[data.colour]}
              fillOpacity={selectedId && selectedId !== data.id ? DIMMED_OPACITY : 1}
            />
          ))}
        </Svg>
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center px-5.5" style={TAPS.none}>
        {children}
      </View>
      {/* It must stay childless: `locationX` and `locationY` are relative to the innermost touched view. */}
      {onSlicePress && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="donut-ring"
          onPressIn={handlePressIn}
          onPress={handlePress}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
