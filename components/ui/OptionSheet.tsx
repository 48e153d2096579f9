import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldText } from '@/core/text';
import { SearchField } from './Field';
import { List } from './List';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Tick } from './Toggle';

const SEARCH_FROM = 13;

export interface Option<T> extends Pick<
  RowProps,
  'title' | 'titleInk' | 'subtitle' | 'leading' | 'disabled'
> {
  id: T;
}

interface Props<T> {
  title: string;
  options: readonly Option<T>[];
  /** Leave it out for a menu of actions. */
  selected?: T | null;
  onSelect(id: T): void;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<T extends string>({ title, options, selected, onSelect, onClose }: Props<T>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const renderOption = ({ id, ...row }: Option<T>) => (
    <Row
      {...row}
      {...(selected !== undefined && {
        role: 'radio',
        'aria-checked': id === selected,
        trailing: <Tick checked={id === selected} />,
      })}
      onPress={() => {
        onClose();
        onSelect(id);
      }}
    />
  );

  if (options.length < SEARCH_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View className="-mx-2">
          {options.map((option) => (
            <View key={option.id}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  const wanted = foldText(search.trim());
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      <List
        data={options.filter((option) =>
          foldText(`${option.title} ${option.subtitle ?? ''}`).includes(wanted),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text ink="muted" className="p-6 text-center">
            {t('common.noMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}
