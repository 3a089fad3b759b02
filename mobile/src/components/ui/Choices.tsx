import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from './Chip';
import { Labelled } from './Labelled';

export interface ChoicesProps<T extends string> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  error?: string;
  hint?: string;
}

export function optionsOf<T extends string>(names: Record<T, string>): { value: T; label: string }[] {
  return (Object.keys(names) as T[]).map((value) => ({ value, label: names[value] }));
}

/** One choice from a few, as a row of chips. */
export function Choices<T extends string>({
  options,
  value,
  onChange,
  ...labelled
}: ChoicesProps<T>): ReactNode {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
