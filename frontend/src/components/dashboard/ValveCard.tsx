import { StyleSheet, View } from 'react-native';

import { useIsHubReachable } from '../../hooks/useConnection';
import { useValvePhase } from '../../hooks/useValvePhase';
import { spacing } from '../../theme';
import { VALVE_PHASES, type ValvePhase } from '../../utils/valveText';
import { Card, StatusPill, useAnnouncement } from '../common';
import { ConnectionBadge } from './ConnectionBadge';
import { FlowGauge } from './FlowGauge';
import { ValveControls } from './ValveControls';

function ValvePill({ phase }: { phase: ValvePhase | null }) {
  const isHubReachable = useIsHubReachable();
  useAnnouncement(
    phase && isHubReachable ? VALVE_PHASES[phase].label : undefined,
  );
  if (!phase) {
    return (
      <StatusPill
        tone="warning"
        icon="shield-alert"
        label="Not protected yet"
      />
    );
  }
  const { label, pastLabel, icon, tone } = VALVE_PHASES[phase];
  return isHubReachable ? (
    <StatusPill tone={tone} icon={icon} label={label} />
  ) : (
    <StatusPill icon={icon} label={pastLabel} />
  );
}

export function ValveCard() {
  const phase = useValvePhase() ?? null;
  return (
    <Card>
      <View style={styles.reading}>
        <View style={styles.pills}>
          <ValvePill phase={phase} />
          <ConnectionBadge />
        </View>
        <FlowGauge />
      </View>
      <ValveControls phase={phase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { gap: spacing.sm },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
