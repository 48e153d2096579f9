import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { People } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** The payer and the payee of a payment, side by side. */
export function Parties({ people, payerId, payeeId }: { people: People; payerId: string; payeeId: string }) {
  const { t } = useTranslation();

  const renderParty = (participantId: string, role: string) => (
    <View accessible className="flex-1 items-center">
      <Avatar person={people.get(participantId)} size={46} />
      <Text variant="small" ink="muted" className="pt-1.5">
        {role}
      </Text>
      <Text variant="strong" numberOfLines={2} className="max-w-full text-center">
        {people.label(participantId)}
      </Text>
    </View>
  );

  return (
    <View className="flex-row gap-1 p-3.5">
      {renderParty(payerId, t('settle.payer'))}
      <View className="mt-1.5 size-8.5 items-center justify-center rounded-full bg-inset">
        <Icon name="arrow-forward" size={18} ink="muted" />
      </View>
      {renderParty(payeeId, t('settle.payee'))}
    </View>
  );
}
