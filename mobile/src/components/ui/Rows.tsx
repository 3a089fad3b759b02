import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export function IconTile({ glyph }: { glyph: Glyph }): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-wash">
      <Icon glyph={glyph} size={20} tone="brand" />
    </View>
  );
}

interface LinkRowProps {
  glyph: Glyph;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A row that leads somewhere. */
export function LinkRow({ glyph, title, detail, onPress }: LinkRowProps): ReactNode {
  return (
    <Tap onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-1.5">
      <IconTile glyph={glyph} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {detail && (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} tone="quiet" />
    </Tap>
  );
}

interface OptionRowProps {
  label: string;
  detail?: string;
  chosen: boolean;
  onPress: () => void;
}

/** One of the choices in a sheet. */
export function OptionRow({ label, detail, chosen, onPress }: OptionRowProps): ReactNode {
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 border-b border-line py-2"
    >
      <Text variant={chosen ? 'label' : 'body'} tone={chosen ? 'brand' : 'ink'} className="flex-1">
        {label}
      </Text>
      {detail && (
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      )}
      <View className="w-5">{chosen && <Icon glyph={Check} tone="brand" />}</View>
    </Tap>
  );
}

/** Names and values, with a hairline between them. A fact with no value is left out. */
export function Facts({ facts }: { facts: [name: string, value: string | null | undefined][] }): ReactNode {
  return (
    <View>
      {facts
        .filter(([, value]) => value)
        .map(([name, value], at) => (
          <View
            key={name}
            accessible
            className={`flex-row justify-between gap-4 py-2.5 ${at > 0 ? 'border-t border-line' : ''}`}
          >
            <Text tone="quiet">{name}</Text>
            <Text variant="medium" selectable className="flex-1 text-right">
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
