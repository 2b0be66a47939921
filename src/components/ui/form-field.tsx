import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  error,
  ...rest
}: Props<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        onChange(text);
        rest.onChangeText?.(text);
      }}
    />
  );
}
