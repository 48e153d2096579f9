import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, type Portrayed } from '@/components/ui/Avatar';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import { Touch } from '@/components/ui/Touch';
import type { SplitMode } from '@/core/model/expense';
import { PortionAmountInput, UnitsStepper, type PortionProps } from './portionInputs';

interface Props extends PortionProps {
  isFirst: boolean;
  hasAvatar: boolean;
  mode: SplitMode;
  inputCurrency: string;
  /** The live share in the group's currency, or null if it would repeat the input. */
  shareText: string | null;
  note: string | null;
  errorText: string | null;
}

/** One person in the split. Typing the total changes every `shareText`, so the row's other parts are memoised. */
export const SplitRow = memo(function SplitRow(props: Props) {
  const { isFirst, hasAvatar, mode, inputCurrency, shareText, note, errorText, ...portion } = props;
  const { participantId, people, values, onChange } = portion;
  const { isSelected } = values;
  const shareTestId = `share-${people.name(participantId)}`;
  return (
    <View className={`px-3.5 ${isFirst ? '' : 'border-t border-line'} ${errorText ? 'pb-2' : ''}`}>
      <View className="flex-row items-center gap-2">
        <Touch
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onChange([participantId], { isSelected: !isSelected })}
          className="min-h-13.5 flex-1 flex-row items-center gap-2.5 py-1"
        >
          <TickedAvatar isSelected={isSelected} person={hasAvatar ? people.get(participantId) : null} />
          <View className="flex-1">
            <Text variant="row" numberOfLines={2}>
              {people.label(participantId)}
            </Text>
            {!!note && (
              <Text variant="caption" ink="muted">
                {note}
              </Text>
            )}
            {isSelected && mode !== 'equal' && !!shareText && (
              <Text
                testID={shareTestId}
                variant="caption"
                ink="muted"
                numeric
                adjustsFontSizeToFit
                numberOfLines={1}
              >
                {shareText}
              </Text>
            )}
          </View>
          {isSelected && mode === 'equal' && (
            <Text testID={shareTestId} variant="strong" numeric>
              {shareText}
            </Text>
          )}
          {!isSelected && (
            <Text aria-hidden ink="muted">
              —
            </Text>
          )}
        </Touch>
        {isSelected && mode === 'amounts' && <PortionAmountInput {...portion} currency={inputCurrency} />}
        {isSelected && mode === 'shares' && <UnitsStepper {...portion} />}
      </View>
      <FieldError text={errorText} />
    </View>
  );
});

const TickedAvatar = memo(function TickedAvatar(props: { isSelected: boolean; person: Portrayed | null }) {
  return (
    <>
      <Tick checked={props.isSelected} />
      {props.person && <Avatar person={props.person} size={30} />}
    </>
  );
});
