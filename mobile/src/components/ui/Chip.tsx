import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { words } from '@/i18n';
import { Box } from './Box';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const pill = (on: boolean): string =>
  `min-h-11 flex-row items-center rounded-full border ${on ? 'border-brand bg-wash' : 'border-line bg-surface'}`;

interface ChoiceChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'tab';
}

export function ChoiceChip({ label, chosen, onPress, role = 'radio' }: ChoiceChipProps): ReactNode {
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Tap
      role={role}
      {...state}
      onPress={onPress}
      className={`${pill(chosen)} min-w-11 justify-center px-3.5`}
    >
      <Text variant="medium" tone={chosen ? 'brand' : 'ink'}>
        {label}
      </Text>
    </Tap>
  );
}

interface FilterChipProps {
  id: string;
  name: string;
  value: string | undefined;
  onOpen: (id: string) => void;
  onClear: (id: string) => void;
  /** Cuts its value short when the row has no room. */
  yields: boolean;
}

/** Opens a sheet of choices. Once set, it shows its value and an × that clears it. */
export const FilterChip = memo(function FilterChip({
  id,
  name,
  value,
  onOpen,
  onClear,
  yields,
}: FilterChipProps) {
  return (
    <Box className={`${pill(Boolean(value))} max-w-full ${yields ? 'shrink' : ''}`}>
      <Tap
        onPress={() => onOpen(id)}
        aria-label={value ? `${name}: ${value}` : name}
        className={`min-h-11 shrink flex-row items-center gap-1 pl-3.5 ${value ? '' : 'pr-2.5'}`}
      >
        <Text
          variant="note"
          tone={value ? 'brand' : 'ink'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {value ?? name}
        </Text>
        {!value && <Icon glyph={ChevronDown} size={16} />}
      </Tap>
      {value && (
        <Tap
          onPress={() => onClear(id)}
          aria-label={words.common.clearFilter(name)}
          hitSlop={{ left: 4, right: 6 }}
          className="h-11 w-[34px] items-center justify-center"
        >
          <Icon glyph={X} size={15} tone="brand" />
        </Tap>
      )}
    </Box>
  );
});
