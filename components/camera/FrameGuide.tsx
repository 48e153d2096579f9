import { View } from 'react-native';
import { usePalette } from '@/components/ui/palette';
import { TAPS } from '@/components/ui/taps';

const SHAPES = {
  portrait: 'h-[78%] w-[76%]',
  landscape: 'aspect-[3/2] max-h-[60%] w-[82%]',
  square: 'aspect-square max-h-[60%] w-[68%]',
};
export type FrameShape = keyof typeof SHAPES;

const CORNERS = [
  '-top-0.75 -left-0.75 rounded-tl-card border-t-[3px] border-l-[3px]',
  '-top-0.75 -right-0.75 rounded-tr-card border-t-[3px] border-r-[3px]',
  '-bottom-0.75 -left-0.75 rounded-bl-card border-b-[3px] border-l-[3px]',
  '-right-0.75 -bottom-0.75 rounded-br-card border-r-[3px] border-b-[3px]',
];

/** Marks where to hold the subject. The area outside is dimmed, so that the brackets also show on white paper. */
export function FrameGuide({ shape }: { shape: FrameShape }) {
  const boxShadow = `0 0 0 1000px ${usePalette().scrim}`;
  return (
    <View aria-hidden className={`rounded-[15px] ${SHAPES[shape]}`} style={[TAPS.none, { boxShadow }]}>
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute size-10 border-white ${corner}`} />
      ))}
    </View>
  );
}
