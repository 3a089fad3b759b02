import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { asFailure, type Failure } from '@/lib/failure';
import { useAction } from './useAction';

interface EditorOptions<Values, Input, Row> {
  /** The domain's rules for the saved thing. The server checks the same ones. */
  schema: ZodType<Input>;
  /** The latest copy of the row being edited. The form keeps the one that it opened with. */
  row?: Row;
  values: Values;
  toInput?: (values: Values) => unknown;
  /** Resolves to what should happen once the form may be left. */
  save: (input: Input, loaded: Row | undefined) => Promise<(() => void) | void>;
  /** Fetches the row again, after a conflict. */
  reload?: () => Promise<unknown>;
}

export interface EditorState {
  submit: () => void;
  saving: boolean;
  /** A refusal that belongs to no field. */
  failure: Failure | null;
  invalid: boolean;
  reload: () => void;
  unsaved: boolean;
  afterSave: (() => void) | undefined;
}

/** A form over a domain schema. Whatever goes wrong, what was typed stays. */
export function useEditor<Values extends FieldValues, Input, Row = never>(
  options: EditorOptions<Values, Input, Row>,
): EditorState & { form: UseFormReturn<Values, unknown, Input> } {
  const { schema, row, values, toInput = (typed) => typed } = options;
  const check = zodResolver(schema as ZodType<FieldValues, FieldValues>) as unknown as Resolver<
    Values,
    unknown,
    Input
  >;
  const form = useForm<Values, unknown, Input>({
    defaultValues: values as DefaultValues<Values>,
    resolver: (typed, ...rest) => check(toInput(typed) as Values, ...rest),
  });
  const { reset, setError, formState } = form;
  // `dirtyFields` has to be read for a reload to keep them.
  const { dirtyFields, errors } = formState;
  const [loaded, setLoaded] = useState({ row, values, wanted: false });
  const [saved, setSaved] = useState<{ next: () => void }>();

  // After a reload the form takes the other person's changes, except in the fields typed in here.
  if (loaded.wanted) setLoaded({ row, values, wanted: false });
  useEffect(() => reset(loaded.values, { keepDirtyValues: true }), [loaded.values, reset]);

  const saving = useAction(
    form.handleSubmit(async (input) => {
      try {
        const next = await options.save(input, loaded.row);
        if (next) setSaved({ next });
      } catch (error) {
        const { body, message } = asFailure(error);
        if (!body?.field || !(body.field in values)) throw error;
        setError(body.field as Path<Values>, { message }, { shouldFocus: true });
      }
    }),
    { inline: true },
  );
  const reloading = useAction(async () => {
    await options.reload?.();
    setLoaded({ ...loaded, wanted: true });
    saving.clear();
  });

  return {
    form,
    submit: () => saving.run(),
    saving: saving.busy || reloading.busy || saved !== undefined,
    failure: saving.failure,
    invalid: Object.keys(errors).length > 0,
    reload: reloading.run,
    unsaved: Object.keys(dirtyFields).length > 0,
    afterSave: saved?.next,
  };
}
