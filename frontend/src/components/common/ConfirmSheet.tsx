import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet, type SheetProps } from './Sheet';

type Props = SheetProps & {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  destructive,
  loading,
  disabled,
  error,
  children,
  ...sheetProps
}: Props) {
  return (
    <Sheet tone={destructive ? 'error' : 'primary'} {...sheetProps}>
      {children}
      {!!error && <InlineError message={error} />}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        loading={loading}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="outlined"
        onPress={sheetProps.onDismiss}
      />
    </Sheet>
  );
}
