import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../api/types';
import type { HomeAlert } from '../../hooks/useAlerts';
import { useAlertText } from '../../hooks/useAlertText';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useUser } from '../../hooks/useUser';
import { spacing, TONES, useLayout, useTheme } from '../../theme';
import { ShutoffSnapshot } from '../charts/ShutoffSnapshot';
import { Card, Icon, RowContent, StatusPill, Text } from '../common';
import { AlertActions } from './AlertActions';

type Props = { alert: HomeAlert; isHighlighted?: boolean };

function Acknowledgement({ ackBy, ackAt }: Alert) {
  const isByUser = useUser().id === ackBy;
  const { formatOccurrence } = useHomeTime();
  if (!ackAt) return null;
  return (
    <View style={styles.acknowledgement}>
      <Icon name="check" size={16} color="muted" />
      <Text variant="caption" color="muted" style={styles.acknowledgementText}>
        {`${isByUser ? 'You' : 'Someone else'} acknowledged this ${formatOccurrence(ackAt)}`}
      </Text>
    </View>
  );
}

export function AlertCard({ alert, isHighlighted }: Props) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { title, subtitle, summary, explanation, icon, tone } =
    useAlertText(alert);
  const { severity, payload } = alert.event;
  const severityPill = severity === 'critical' && (
    <StatusPill tone="error" label="Critical" />
  );
  const borderColor = colors[TONES[tone].foreground];

  return (
    <Card
      role="article"
      aria-label={title}
      style={isHighlighted && [styles.highlighted, { borderColor }]}
    >
      {isLargeText && severityPill && (
        <View style={styles.pillRow}>{severityPill}</View>
      )}
      <RowContent
        icon={icon}
        tone={tone}
        title={title}
        subtitle={subtitle}
        trailing={!isLargeText && severityPill}
      />
      {!!explanation && <Text color="muted">{explanation}</Text>}
      {payload.snapshotId && (
        <ShutoffSnapshot snapshotId={payload.snapshotId} />
      )}
      <AlertActions alert={alert} summary={summary} />
      {!alert.isDerived && <Acknowledgement {...alert} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderWidth: 2, padding: spacing.lg - 2 },
  pillRow: { flexDirection: 'row' },
  acknowledgement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  acknowledgementText: { flex: 1 },
});
