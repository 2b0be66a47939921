import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type * as z from '@/domain/zod';
import { explain } from '@/domain/refusals';

interface Options<Values extends FieldValues> {
  schema: z.ZodMiniType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Gets the tidied values. If it fails, the reason shows at `blame` and what was typed stays. */
  onSubmit: (values: Values) => unknown;
  blame?: FieldPath<Values>;
}

/** A form checked by the same schema as the function behind it. */
export function useSchemaForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  blame,
}: Options<Values>) {
  const { control, handleSubmit, setError, setValue, reset, formState } =
    useForm<Values>({
      resolver: standardSchemaResolver(schema),
      defaultValues,
    });
  const { isSubmitting } = formState;

  async function attempt(values: Values) {
    try {
      await onSubmit(values);
    } catch (error) {
      setError(
        blame ?? 'root',
        { message: explain(error) },
        { shouldFocus: true },
      );
    }
  }

  function submit() {
    if (!isSubmitting) void handleSubmit(attempt)();
  }

  return { control, submit, isSubmitting, setValue, reset };
}
