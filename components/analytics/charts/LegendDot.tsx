import { View } from 'react-native';
import { usePalette, type Colour } from '@/components/ui/palette';

export function LegendDot({ colour }: { colour: Colour }) {
  return <View className="size-2 rounded-full" style={{ backgroundColor: usePalette()[colour] }} />;
}
