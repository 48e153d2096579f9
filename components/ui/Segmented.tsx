import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

export interface Choice<T> {
  value: T;
  label: string;
}

interface Props<T> {
  options: readonly Choice<T>[];
  value: T;
  onChange(value: T): void;
  onHero?: boolean;
}

/** A few views or modes side by side. They scroll sideways when the text is too large to fit. */
export function Segmented<T extends string>({ options, value, onChange, onHero }: Props<T>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isLastSelected = options.at(-1)?.value === value;

  // At the maximum text scale only the last segment overflows.
  useEffect(() => {
    if (isLastSelected) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isLastSelected]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      className={`shrink-0 grow-0 rounded-button ${onHero ? 'bg-hero-well' : 'bg-inset'}`}
      contentContainerClassName="grow"
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          onHero={onHero}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

function Segment({
  label,
  selected,
  onHero,
  onPress,
}: {
  label: string;
  selected: boolean;
  onHero?: boolean;
  onPress(): void;
}) {
  const [on, off] = onHero ? (['hero-middle', 'white'] as const) : (['accent', 'muted'] as const);
  return (
    <Touch role="tab" aria-selected={selected} onPress={onPress} className="min-h-11 grow p-0.75">
      <View
        className={`grow items-center justify-center rounded-[11px] px-1.5 ${selected ? (onHero ? 'bg-white' : 'bg-card') : ''}`}
      >
        <Text variant="label" ink={selected ? on : off}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}
