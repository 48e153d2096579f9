import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoImage } from './PhotoImage';
import { usePhoto } from './usePhoto';
import { ViewerButton } from './ViewerButton';

/** Fractions of the window's height. The collapsed strip leaves room for a field above the keyboard. */
const COLLAPSED_FRACTION = 0.16;
const EXPANDED_FRACTION = 0.36;
/** Where the strip starts, as a fraction of the photo's height: a total is usually printed below the middle. */
const TOTAL_POSITION = 0.6;

/** A scrollable strip of the receipt at full width, pinned above the expense form while it is filled in. */
export function ReceiptPeek({ receiptKey }: { receiptKey: string }) {
  const { t } = useTranslation();
  const { uri } = usePhoto(receiptKey);
  const scrollRef = useRef<ScrollView>(null);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useWindowDimensions().height * (isExpanded ? EXPANDED_FRACTION : COLLAPSED_FRACTION);

  function scrollToTotal(_contentWidth: number, contentHeight: number) {
    scrollRef.current?.scrollTo({ y: contentHeight * TOTAL_POSITION - height / 2, animated: false });
  }

  if (!uri) return null;
  return (
    <View testID="receipt-peek" className="shrink border-b border-line bg-black" style={{ height }}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="always" onContentSizeChange={scrollToTotal}>
        <ViewerButton receipt={{ receiptKey }}>
          <View className="w-full" style={{ aspectRatio }}>
            <PhotoImage uri={uri} onLoad={({ source }) => setAspectRatio(source.width / source.height)} />
          </View>
        </ViewerButton>
      </ScrollView>
      <View className="absolute right-2.5 bottom-2.5 rounded-full bg-toast">
        <IconButton
          variant="heroPlain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'receipts.peek.collapse' : 'receipts.peek.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}
