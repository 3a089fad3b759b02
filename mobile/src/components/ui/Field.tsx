import { useContext, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Labelled, type LabelledProps } from './Labelled';
import { InSheet } from './Sheet';
import { SheetInput } from './SheetInput';

export type FieldProps = LabelledProps & TextInputProps & { ref?: Ref<TextInput> };

export function Field({ label, error, hint, className = '', ...input }: FieldProps): ReactNode {
  const Input = useContext(InSheet) ? SheetInput : TextInput;
  const height = input.multiline ? 'min-h-[120px] max-h-[280px]' : 'min-h-12';
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        placeholderTextColor={usePalette().quiet}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-surface web:outline-brand px-3.5 py-2.5 font-w400 text-[16px] text-ink ${height} ${error ? 'border-sold' : 'border-line'} ${className}`}
        {...input}
      />
    </Labelled>
  );
}
