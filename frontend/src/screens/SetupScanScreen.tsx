import { Button, Skeleton } from '../components/common';
import { FoundHubs } from '../components/setup/FoundHubs';
import { IconIllustration } from '../components/setup/Illustration';
import { ScanFailure } from '../components/setup/ScanFailure';
import { SetupStep } from '../components/setup/SetupStep';
import { StepHeading } from '../components/setup/StepHeading';
import { useHubScan } from '../hooks/useHubScan';
import type { SetupStepProps } from '../navigation/types';

export function SetupScanScreen({ navigation }: SetupStepProps<'SetupScan'>) {
  const { hubs, outcome, startScan } = useHubScan();
  const isScanning = outcome === undefined;
  const hasFoundHub = hubs.length > 0;

  return (
    <SetupStep
      stepNumber={2}
      footer={
        <>
          {!isScanning && (
            <Button
              label={hasFoundHub ? 'Search again' : 'Try again'}
              variant={hasFoundHub ? 'tonal' : 'filled'}
              icon="refresh"
              onPress={startScan}
            />
          )}
          <Button
            label="Enter the serial number"
            variant="outlined"
            onPress={() => navigation.navigate('SetupSerial')}
          />
        </>
      }
    >
      {outcome && !hasFoundHub ? (
        <ScanFailure outcome={outcome} />
      ) : (
        <>
          <IconIllustration icon="access-point" isPulsing={isScanning} />
          <StepHeading
            title={hasFoundHub ? 'Choose your hub' : 'Looking for your hub'}
            message={
              hasFoundHub
                ? 'Its serial number is printed on its label.'
                : 'This takes a few seconds.'
            }
          />
          {hasFoundHub && (
            <FoundHubs
              foundHubs={hubs}
              onPick={({ serial, address }) =>
                navigation.navigate('SetupClaim', {
                  serial,
                  localAddress: address,
                })
              }
            />
          )}
          {isScanning && <Skeleton heights={[64]} />}
        </>
      )}
    </SetupStep>
  );
}
