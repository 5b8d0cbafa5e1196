import type { ReactNode } from 'react';

import { useValvePhase } from '../../hooks/useValvePhase';
import { ButtonRow, Text } from '../common';
import { CloseValveButton } from '../valve/CloseValveButton';
import { OpenValveButton } from '../valve/OpenValveButton';

type Props = { waterSupplyText: string; acknowledgeButton: ReactNode };

/** The actions of a critical alert: reopen a closed valve, or close one that is not. */
export function ShutoffActions({ waterSupplyText, acknowledgeButton }: Props) {
  const phase = useValvePhase();
  const isClosed = phase === 'closed';
  const canClose = !!phase && !isClosed && phase !== 'closing';
  return (
    <>
      {phase !== undefined && (
        <Text
          variant="label"
          color={isClosed || phase === 'closing' ? 'text' : 'error'}
        >
          {isClosed ? 'Valve is closed – reopen?' : waterSupplyText}
        </Text>
      )}
      {(!!acknowledgeButton || isClosed || canClose) && (
        <ButtonRow>
          {acknowledgeButton}
          {isClosed && <OpenValveButton label="Reopen valve" />}
          {canClose && (
            <CloseValveButton
              variant="danger"
              label={phase === 'fault' ? 'Try again' : 'Shut off now'}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
