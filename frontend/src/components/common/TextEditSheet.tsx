import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { InlineError } from './InlineError';
import { Sheet, type SheetProps } from './Sheet';
import type { TextFieldProps } from './TextField';
import { useSheetDiscardGuard } from './useSheetDiscardGuard';

type FormProps<Output> = {
  label: string;
  initialValue: string;
  schema: z.ZodMiniType<Output, string>;
  /** Receives the output of `schema`. The caller closes the sheet once it is saved. */
  onSave: (value: Output) => unknown;
  onDismiss: () => void;
  saveLabel?: string;
  loading?: boolean;
  /** The reason that saving failed. */
  error?: string;
  inputProps?: Omit<TextFieldProps, 'label'>;
};

type Props<Output> = FormProps<Output> &
  Pick<SheetProps, 'visible' | 'title' | 'message'>;

export function TextEditSheet<Output>({
  visible,
  title,
  message,
  ...formProps
}: Props<Output>) {
  return (
    <Sheet
      visible={visible}
      title={title}
      message={message}
      onDismiss={formProps.onDismiss}
    >
      <TextEditForm {...formProps} />
    </Sheet>
  );
}

function TextEditForm<Output>({
  label,
  initialValue,
  schema,
  onSave,
  onDismiss,
  saveLabel = 'Save',
  loading,
  error,
  inputProps,
}: FormProps<Output>) {
  const formSchema = z.object({ text: schema }) as z.ZodMiniType<
    { text: Output },
    { text: string }
  >;
  const { control, handleSubmit, formState } = useForm<
    { text: string },
    unknown,
    { text: Output }
  >({
    defaultValues: { text: initialValue },
    resolver: zodResolver(formSchema),
  });
  useSheetDiscardGuard(formState.isDirty && !loading);
  const submitForm = handleSubmit(({ text }) => loading || onSave(text));
  return (
    <>
      <FormTextField
        {...inputProps}
        control={control}
        name="text"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {!!error && <InlineError message={error} />}
      <Button label={saveLabel} loading={loading} onPress={submitForm} />
      <Button label="Cancel" variant="outlined" onPress={onDismiss} />
    </>
  );
}
