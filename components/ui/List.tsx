import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** FlashList's default anchoring would keep a new first row scrolled out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface CellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * FlashList throws if a cell's layout event arrives after `data` has shrunk below the cell's index. The cell is
 * about to unmount, so its event is dropped. See https://github.com/Shopify/flash-list/issues/2291.
 */
function ListCell({ index: _index, onLayout, ...viewProps }: CellProps) {
  function handleLayout(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** The app's virtualized list. Use it instead of `FlashList`. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
    />
  );
}
