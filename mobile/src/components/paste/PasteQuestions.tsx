import { FACING_NAMES, STATUS_NAMES } from '@plot/domain';
import type { ReactNode } from 'react';
import { Choices, optionsOf } from '@/components/ui/Choices';
import type { PasteFlow } from '@/hooks/usePaste';
import { words } from '@/i18n';

const MEANINGS = { status: optionsOf<string>(STATUS_NAMES), facing: optionsOf<string>(FACING_NAMES) };

/** What only the employee can say about a list. An answer stays on screen, so that it can be changed. */
export function PasteQuestions({ paste }: { paste: PasteFlow }): ReactNode {
  const { options, setOptions, summary, failure } = paste;
  const unit = options.areaUnit ?? summary?.assumedAreaUnit;

  const meanings = (['status', 'facing'] as const).flatMap((column) => {
    const given: Record<string, string> = options.meanings?.[column] ?? {};
    const asked = new Set([...Object.keys(given), ...(failure?.body?.unknownWords?.[column] ?? [])]);
    return [...asked]
      .sort()
      .map((word) => (
        <Choices
          key={`${column}:${word}`}
          label={words.paste.meaningOf(column, word)}
          options={MEANINGS[column]}
          value={given[word]}
          onChange={(meaning) =>
            setOptions({ meanings: { ...options.meanings, [column]: { ...given, [word]: meaning } } })
          }
        />
      ));
  });

  return (
    <>
      {meanings}
      {(failure?.body?.canPrefixWithSector || options.prefixWithSector) && (
        <Choices
          label={words.paste.numbersRepeat}
          options={optionsOf(words.paste.prefixes)}
          value={options.prefixWithSector ? 'prefix' : 'keep'}
          onChange={(choice) => setOptions({ prefixWithSector: choice === 'prefix' })}
        />
      )}
      {unit && (
        <Choices
          label={words.paste.unitAssumed}
          options={optionsOf(words.paste.units)}
          value={unit}
          onChange={(areaUnit) => setOptions({ areaUnit })}
        />
      )}
    </>
  );
}
