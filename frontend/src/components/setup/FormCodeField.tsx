import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { CodeField, InlineError } from '../common';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof CodeField>,
  'value'
> & { control: Control<Values>; name: FieldPathByValue<Values, string> };

/** A `CodeField` bound to a react-hook-form field. `onChangeText` is told of each edit. */
export function FormCodeField<Values extends FieldValues>({
  control,
  name,
  invalid,
  onChangeText,
  ...fieldProps
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <>
      <CodeField
        {...fieldProps}
        value={field.value}
        invalid={invalid || !!error}
        onChangeText={(code) => {
          field.onChange(code);
          onChangeText(code);
        }}
      />
      {!!error && <InlineError message={error} />}
    </>
  );
}
