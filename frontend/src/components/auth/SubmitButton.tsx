import { isUnreachableError } from '../../api/errors';
import { Button } from '../common';

type Props = {
  label: string;
  mutation: { isPending: boolean; error: unknown };
  onPress: () => unknown;
  disabled?: boolean;
};

/** Becomes "Retry" after a request that timed out or did not reach the server. */
export function SubmitButton({ label, mutation, ...buttonProps }: Props) {
  const isRetry = isUnreachableError(mutation.error);
  return (
    <Button
      {...buttonProps}
      label={isRetry ? 'Retry' : label}
      icon={isRetry ? 'refresh' : undefined}
      loading={mutation.isPending}
    />
  );
}
