import { useCommand } from '../../hooks/useCommand';
import { useIsHubReachable } from '../../hooks/useConnection';
import { Button, ButtonRow } from '../common';
import { CloseValveButton } from '../valve/CloseValveButton';

export function LongFlowActions() {
  const { sendCommand, isPending } = useCommand();
  const isHubReachable = useIsHubReachable();
  return (
    <ButtonRow>
      <Button
        label="It's me"
        loading={isPending}
        disabled={!isHubReachable}
        onPress={() =>
          sendCommand({
            kind: 'reset_flow_timer',
            successMessage: 'The water stays on',
          })
        }
      />
      <CloseValveButton label="Shut off now" variant="danger" />
    </ButtonRow>
  );
}
