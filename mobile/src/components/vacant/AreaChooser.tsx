import { areaBands, formatAreaRange, readArea, type PlotRow } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/Rows';
import { words } from '@/i18n';

interface AreaChooserProps {
  rows: readonly PlotRow[];
  min: number | undefined;
  max: number | undefined;
  onChoose: (min?: number, max?: number) => void;
}

/** One tap for "near 200 square yards", or any range typed in. */
export function AreaChooser({ rows, min, max, onChoose }: AreaChooserProps): ReactNode {
  const [typed, setTyped] = useState({ from: String(min ?? ''), to: String(max ?? '') });
  const [bands] = useState(() => areaBands(rows));
  const [from, to] = [typed.from, typed.to].map((text) =>
    text.trim() ? (readArea(text) ?? NaN) : undefined,
  );
  const unreadable = Number.isNaN(from) || Number.isNaN(to);

  const apply = (): void => {
    if (unreadable) return;
    if (from !== undefined && to !== undefined && from > to) onChoose(to, from);
    else onChoose(from || undefined, to || undefined);
  };
  const field = (end: 'from' | 'to', value: number | undefined): ReactNode => (
    <View className="flex-1">
      <Field
        label={words.vacant[end]}
        inputMode="decimal"
        value={typed[end]}
        onChangeText={(text) => setTyped({ ...typed, [end]: text })}
        onSubmitEditing={apply}
        error={Number.isNaN(value) ? words.vacant.notAnArea : undefined}
      />
    </View>
  );

  return (
    <>
      <View role="radiogroup">
        {bands.map((band) => (
          <OptionRow
            key={band.around}
            label={words.vacant.near(band.around)}
            detail={`${formatAreaRange(band.min, band.max)} · ${words.vacant.vacantCount(band.count)}`}
            chosen={band.min === min && band.max === max}
            onPress={() => onChoose(band.min, band.max)}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        {field('from', from)}
        {field('to', to)}
      </View>
      <Button label={words.vacant.applyArea} disabled={unreadable} onPress={apply} />
    </>
  );
}
