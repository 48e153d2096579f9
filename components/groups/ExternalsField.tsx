import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ExternalsInput } from './useExternalsInput';

export function ExternalsField({ input }: { input: ExternalsInput }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Field
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        label={t('groups.form.people')}
        placeholder={t('people.name')}
        hint={input.externals.length === 0 ? t('groups.form.peopleHint') : undefined}
        error={input.error}
        value={input.text}
        onChangeText={input.changeText}
        onSubmitEditing={input.commitText}
        trailing={
          <IconButton
            icon="add-circle"
            variant="plain"
            label={t('groups.form.addName')}
            onPress={input.commitText}
          />
        }
      />
      <View className="flex-row flex-wrap gap-2">
        {input.externals.map(({ id, name }) => (
          <View
            key={id}
            className="max-w-full flex-row items-center rounded-full border border-line bg-card pl-2"
          >
            <Avatar person={{ id, name, userId: null }} size={30} />
            <Text variant="row" numberOfLines={1} className="shrink pl-2">
              {name}
            </Text>
            <IconButton
              icon="close"
              variant="plain"
              label={t('groups.form.removeName', { name })}
              onPress={() => input.removeExternal(id)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
