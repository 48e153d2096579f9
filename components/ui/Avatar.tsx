import { View } from 'react-native';
import type { Participant } from '@/core/model/group';
import { initialOf } from '@/core/text';
import { Icon } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';
import { TINT, toneOf } from './tones';

/** A participant, or any id and name. */
export type Portrayed = Pick<Participant, 'id' | 'name'> & Partial<Pick<Participant, 'userId' | 'former'>>;

/** Initials on a tint, dashed for an external person. Screen readers skip it: show the name beside it. */
export function Avatar({ person, size = 38 }: { person: Portrayed; size?: number }) {
  const palette = usePalette();
  const tone = person.former ? 'muted' : toneOf(person.userId ?? person.id);
  const dashed = person.userId === null && !person.former;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${TINT[tone]} ${dashed ? 'border border-dashed' : ''}`}
      style={{ width: size, height: size, borderColor: palette[tone] }}
    >
      {person.former ? (
        <Icon name="person-outline" size={size * 0.48} ink={tone} />
      ) : (
        <Text
          variant="label"
          ink={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.39, lineHeight: size * 0.52 }}
        >
          {initialOf(person.name)}
        </Text>
      )}
    </View>
  );
}

export function AvatarStack({
  people,
  size = 26,
  max = 4,
}: {
  people: readonly Portrayed[];
  size?: number;
  max?: number;
}) {
  const shown = people.length > max + 1 ? people.slice(0, max) : people;
  return (
    <View aria-hidden className="flex-row pl-1.5">
      {shown.map((person, index) => (
        <View key={`${index}${person.id}`} className="-ml-1.5 rounded-full bg-card p-px">
          <Avatar person={person} size={size} />
        </View>
      ))}
      {shown.length < people.length && (
        <View
          className="-ml-1.5 items-center justify-center rounded-full border border-card bg-inset px-1"
          style={{ minWidth: size + 2 }}
        >
          <Text variant="tiny" ink="muted" allowFontScaling={false}>
            +{people.length - shown.length}
          </Text>
        </View>
      )}
    </View>
  );
}
