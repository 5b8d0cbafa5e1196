import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import * as z from 'zod/mini';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { InlineError } from './InlineError';
import { Sheet, type SheetProps } from './Sheet';

type FormProps = {
  label: string;
  initialValue: string;
  schema: z.ZodMiniType<string, string>;
  /** Receives the output of `schema`. The caller closes the sheet once it is saved. */
  onSave: (value: string) => unknown;
  onDismiss: () => void;
  saveLabel?: string;
  loading?: boolean;
  /** The reason that saving failed. */
  error?: string;
  inputProps?: Pick<
    TextInputProps,
    'autoCapitalize' | 'autoComplete' | 'autoCorrect' | 'inputMode'
  >;
};

type Props = FormProps & Pick<SheetProps, 'visible' | 'title' | 'message'>;

export function TextEditSheet({
  visible,
  title,
  message,
  ...formProps
}: Props) {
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

function TextEditForm({
  label,
  initialValue,
  schema,
  onSave,
  onDismiss,
  saveLabel = 'Save',
  loading,
  error,
  inputProps,
}: FormProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialValue },
    resolver: zodResolver(z.object({ text: schema })),
  });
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
