import { splitCoordinatePair } from '@plot/domain';
import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Choices, type ChoicesProps } from '@/components/ui/Choices';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import type { CoordinateValues } from '@/lib/form-input';

interface Bound<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Input>({
  form,
  name,
  ...rest
}: Bound<Values, Input> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormChoices<Values extends FieldValues, Input>({
  form,
  name,
  ...rest
}: Bound<Values, Input> & Omit<ChoicesProps<string>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Choices value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

/** Latitude and longitude. A "lat, lng" pair pasted or typed into either fills both. */
export function CoordinateFields<Values extends CoordinateValues, Input>(
  props: Pick<Bound<Values, Input>, 'form'>,
): ReactNode {
  const form = props.form as unknown as UseFormReturn<CoordinateValues>;
  const set = (name: keyof CoordinateValues, text: string): void =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const spread = (text: string): boolean => {
    const pair = splitCoordinatePair(text);
    if (pair) {
      set('latitude', pair[0]);
      set('longitude', pair[1]);
    }
    return pair !== undefined;
  };
  const enter = (name: keyof CoordinateValues, text: string): void => {
    // While a pair is being typed, it is not whole until the field is left.
    const pasted = Math.abs(text.length - form.getValues(name).length) > 1;
    if (!pasted || !spread(text)) set(name, text);
  };
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        {(['latitude', 'longitude'] as const).map((name) => (
          <View key={name} className="flex-1">
            <FormField
              form={form}
              name={name}
              label={words.field[name]}
              keyboardType="numbers-and-punctuation"
              onChangeText={(text) => enter(name, text)}
              onBlur={() => spread(form.getValues(name))}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" tone="quiet">
        {words.editor.coordinatesHint}
      </Text>
    </View>
  );
}
