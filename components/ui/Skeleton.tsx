import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

/** A grey shape where content is about to be. Size it with classes. */
export const Bone = ({ className }: { className: string }) => (
  <View className={`rounded-pill bg-inset ${className}`} />
);

/** A card of rows that are still loading. */
export function SkeletonRows({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Card divided accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
          <Bone className="size-9.5" />
          <View className="flex-1 gap-2">
            <Bone className="h-3 w-3/5" />
            <Bone className="h-2.5 w-2/5" />
          </View>
          <Bone className="h-3.5 w-14" />
        </View>
      ))}
    </Card>
  );
}
