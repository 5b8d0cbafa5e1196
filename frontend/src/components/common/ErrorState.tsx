import { EmptyState } from './EmptyState';

type Props = {
  title?: string;
  message: string;
  onRetry: () => unknown;
  isRetrying?: boolean;
};

export function ErrorState({
  title = "Couldn't load this",
  message,
  onRetry,
  isRetrying,
}: Props) {
  return (
    <EmptyState
      icon="cloud-alert"
      tone="warning"
      title={title}
      message={message}
      action={{
        label: 'Retry',
        icon: 'refresh',
        onPress: onRetry,
        loading: isRetrying,
      }}
    />
  );
}
