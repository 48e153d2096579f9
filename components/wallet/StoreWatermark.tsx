import { Text } from '@/components/ui/Text';
import { initialOf } from '@/core/text';

/** The store's initial as a decoration in the bottom right corner of a parent that clips its overflow. */
export function StoreWatermark({ storeName }: { storeName: string }) {
  return (
    <Text
      aria-hidden
      variant="display"
      ink="white"
      allowFontScaling={false}
      className="absolute -right-1.5 -bottom-8 opacity-15"
      style={{ fontSize: 108, lineHeight: 128 }}
    >
      {initialOf(storeName)}
    </Text>
  );
}
