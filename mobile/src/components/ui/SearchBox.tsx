import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useContext } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { words } from '@/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InSheet } from './Sheet';
import { SheetInput } from './SheetInput';

const GROUNDS = {
  page: { box: 'border-line bg-surface text-ink', hint: 'quiet' },
  night: { box: 'border-glass-line bg-glass text-on-night', hint: 'haze' },
} as const;

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  on?: keyof typeof GROUNDS;
  className?: string;
}

export const SearchBox = memo(function SearchBox({
  label,
  value,
  onChange,
  on = 'page',
  className = '',
}: SearchBoxProps) {
  const Input = useContext(InSheet) ? SheetInput : TextInput;
  const { box, hint } = GROUNDS[on];
  const clear = useCallback(() => onChange(''), [onChange]);
  return (
    <View className={`justify-center ${className}`}>
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette()[hint]}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        maxFontSizeMultiplier={1.5}
        className={`min-h-[46px] w-full web:outline-brand rounded-[14px] border py-2 pl-10 font-w400 text-[15px] ${value ? 'pr-11' : 'pr-2'} ${box}`}
      />
      <View pointerEvents="none" className="absolute left-3.5">
        <Icon glyph={Search} size={17} tone={hint} />
      </View>
      {value !== '' && (
        <IconButton
          glyph={X}
          size={17}
          tone={hint}
          label={words.common.clearSearch}
          onPress={clear}
          className="absolute right-0"
        />
      )}
    </View>
  );
});
