import { View } from 'react-native';
import { TAPS } from '@/components/ui/taps';

const SHAPES = {
  portrait: 'h-[72%] w-[70%]',
  landscape: 'aspect-[3/2] max-h-[60%] w-[82%]',
  square: 'aspect-square max-h-[60%] w-[68%]',
};
export type FrameShape = keyof typeof SHAPES;

const CORNERS = [
  'top-0 left-0 rounded-tl-card border-t-[3px] border-l-[3px]',
  'top-0 right-0 rounded-tr-card border-t-[3px] border-r-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'right-0 bottom-0 rounded-br-card border-r-[3px] border-b-[3px]',
];

/** Four corner brackets that mark where to hold the subject. */
export function FrameGuide({ shape }: { shape: FrameShape }) {
  return (
    <View aria-hidden className={SHAPES[shape]} style={TAPS.none}>
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute size-10 border-white ${corner}`} />
      ))}
    </View>
  );
}
