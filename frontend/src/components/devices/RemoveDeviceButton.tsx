import { useState } from 'react';

import type { Device } from '../../api/types';
import { useCommand } from '../../hooks/useCommand';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useReportedState } from '../../hooks/useReportedState';
import { Banner, Button, ConfirmSheet } from '../common';

type Props = { device: Device; onRemoved?: () => void };

export function RemoveDeviceButton({ device, onRemoved }: Props) {
  const isHubReachable = useIsHubReachable();
  const { sendCommand, isPending } = useCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  const valveCount = useReportedState(
    ({ devices }) => devices.filter(({ type }) => type === 'valve').length,
  );
  const isLastValve = device.type === 'valve' && valveCount === 1;

  async function removeDevice() {
    setIsConfirming(false);
    const { isAcked } = await sendCommand({
      kind: 'remove_device',
      args: { deviceId: device.id },
      successMessage: `${device.name} removed`,
    });
    if (isAcked) onRemoved?.();
  }

  return (
    <>
      <Button
        label="Remove"
        icon="trash-can-outline"
        variant="dangerOutlined"
        loading={isPending}
        disabled={!isHubReachable}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon="trash-can-outline"
        title={`Remove ${device.name}?`}
        message="It stops reporting to your hub until you pair it again. Its past events are kept."
        confirmLabel={isLastValve ? 'Remove anyway' : 'Remove'}
        destructive
        disabled={!isHubReachable}
        onConfirm={removeDevice}
        onDismiss={() => setIsConfirming(false)}
      >
        {isLastValve && (
          <Banner
            tone="error"
            icon="shield-off-outline"
            title="This is your last valve"
            message="Without it, neither you nor Protect Mode can shut off the water when there is a leak."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
