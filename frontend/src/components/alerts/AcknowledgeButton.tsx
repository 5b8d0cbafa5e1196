import { useAcknowledgeAlert } from '../../hooks/useAcknowledgeAlert';
import { useIsServerReachable } from '../../hooks/useConnection';
import { Button } from '../common';

export function AcknowledgeButton({ alertId }: { alertId: string }) {
  const { mutate, isPending } = useAcknowledgeAlert();
  return (
    <Button
      label="Acknowledge"
      variant="outlined"
      loading={isPending}
      disabled={!useIsServerReachable()}
      onPress={() => mutate(alertId)}
    />
  );
}
