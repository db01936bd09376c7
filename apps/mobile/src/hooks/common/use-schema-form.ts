import { Refusal } from '@fullchair/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm, useWatch } from 'react-hook-form';
import type { DefaultValues, FieldError, FieldValues, Path, PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

export interface Bound<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface SchemaForm<Values extends FieldValues> {
  values: Values;
  isDirty: boolean;
  /** What the form's button says when a field, perhaps out of sight, is wrong. */
  problem: string | undefined;
  /** Binds any plain field to the form. */
  field<Name extends Path<Values>>(name: Name): Bound<PathValue<Values, Name>>;
  /** If the server refuses a field, its reason shows under that field. */
  submit(save: (values: Values) => unknown): () => void;
}

/** A form checked by the same schema that the server checks it with. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initial: NoInfer<Values>,
): SchemaForm<Values> {
  const { t } = useTranslation();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty, isSubmitted } = form.formState;

  return {
    values,
    isDirty,
    problem: Object.keys(errors).length > 0 ? t('common.checkFields') : undefined,
    field(name) {
      // A list's errors are an array, by item.
      const error = [get(errors, name) as FieldError | FieldError[] | undefined]
        .flat()
        .find(Boolean);
      return {
        value: get(values, name),
        error: error?.message ?? error?.root?.message,
        onChange(value) {
          form.setValue(name, value, { shouldDirty: true });
          if (isSubmitted) void form.trigger();
        },
      };
    },
    submit: (save) => () =>
      void form.handleSubmit(async (valid) => {
        try {
          await save(valid);
        } catch (error) {
          const refused = Object.entries((error instanceof Refusal && error.fields) || {}).filter(
            ([name]) => name in values,
          );
          for (const [name, message] of refused) form.setError(name as Path<Values>, { message });
        }
      })(),
  };
}
