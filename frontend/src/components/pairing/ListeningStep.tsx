import { StyleSheet, View } from 'react-native';

import type { DeviceType } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { PAIRING_DURATION_MS } from '../../hooks/usePairing';
import { spacing, useIsHeightCompact } from '../../theme';
import { DEVICE_TYPES } from '../../utils/deviceText';
import { PAIRING_TEXT } from '../../utils/pairingText';
import { formatCountdown } from '../../utils/time';
import {
  ArcGauge,
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  Text,
  useAnnouncement,
} from '../common';
import { HubOfflineBanner } from '../connection/HubOfflineBanner';

type Props = {
  deviceType: DeviceType;
  /** Unix milliseconds on the hub's clock. */
  expiresAt: number;
  isRestarting: boolean;
  onRetry: () => unknown;
  onCancel: () => void;
};

const TIMEOUT_TITLE = 'No device found';

/** The countdown with its instructions, and the offer to retry once it has run out. */
export function ListeningStep({
  deviceType,
  expiresAt,
  isRestarting,
  onRetry,
  onCancel,
}: Props) {
  const isHubReachable = useIsHubReachable();
  const remainingMs = Math.min(expiresAt - useNow(), PAIRING_DURATION_MS);
  const hasTimedOut = remainingMs <= 0;
  useAnnouncement(hasTimedOut ? TIMEOUT_TITLE : undefined);
  return (
    <Screen
      width="form"
      footer={
        <>
          {hasTimedOut && (
            <Button
              label="Retry"
              icon="refresh"
              loading={isRestarting}
              disabled={!isHubReachable}
              onPress={onRetry}
            />
          )}
          <Button
            label="Cancel"
            variant="outlined"
            disabled={isRestarting}
            onPress={onCancel}
          />
        </>
      }
    >
      <HubOfflineBanner />
      {hasTimedOut ? (
        <EmptyState
          icon="access-point-off"
          tone="warning"
          title={TIMEOUT_TITLE}
          message="Check that it has power or a fresh battery, that it's near the hub, and that you chose the right type."
        />
      ) : (
        <Countdown deviceType={deviceType} remainingMs={remainingMs} />
      )}
    </Screen>
  );
}

function Countdown({
  deviceType,
  remainingMs,
}: Pick<Props, 'deviceType'> & { remainingMs: number }) {
  const [firstStep, secondStep] = PAIRING_TEXT[deviceType].instructions;
  const isCompact = useIsHeightCompact();
  const countdown = formatCountdown(remainingMs);
  return (
    <>
      <View style={isCompact ? styles.compact : styles.spacious}>
        <ArcGauge
          fraction={remainingMs / PAIRING_DURATION_MS}
          value={countdown}
          caption="listening"
          aria-label={`Listening, ${countdown} left`}
        />
        <Text role="heading" variant="headline" centered>
          {`Pair your ${DEVICE_TYPES[deviceType].label.toLowerCase()}`}
        </Text>
      </View>
      <RowGroup>
        <ListRow icon="numeric-1-circle" {...firstStep} />
        <ListRow icon="numeric-2-circle" {...secondStep} />
        <ListRow
          icon="numeric-3-circle"
          title="Keep this screen open"
          subtitle="You'll name it once it's found"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.md },
  spacious: {
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
