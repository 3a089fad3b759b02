import { PAGE_SIZE, searchKey } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { words } from '@/i18n';
import { OptionRow } from './Rows';
import { SearchBox } from './SearchBox';
import { Text } from './Text';

const SEARCHABLE_FROM = 15;

interface OptionListProps {
  /** The first row, which chooses nothing in particular. */
  anyLabel?: string;
  options: { value: string; label: string; detail?: string }[];
  chosen: string | undefined;
  onChoose: (value?: string) => void;
}

/** The choices in a sheet. A long list gains a search box, and shows its first 50 matches. */
export function OptionList({ anyLabel, options, chosen, onChoose }: OptionListProps): ReactNode {
  const [search, setSearch] = useState('');
  const key = searchKey(search);
  const found = key ? options.filter(({ label }) => searchKey(label).includes(key)) : options;
  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
        <SearchBox label={words.common.search} value={search} onChange={setSearch} />
      )}
      <View role="radiogroup">
        {anyLabel && <OptionRow label={anyLabel} chosen={chosen === undefined} onPress={() => onChoose()} />}
        {found.slice(0, PAGE_SIZE).map(({ value, ...option }) => (
          <OptionRow key={value} {...option} chosen={value === chosen} onPress={() => onChoose(value)} />
        ))}
      </View>
      {found.length > PAGE_SIZE && (
        <Text tone="quiet">{words.common.searchForMore(found.length - PAGE_SIZE)}</Text>
      )}
    </>
  );
}
