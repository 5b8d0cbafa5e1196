import { StyleSheet, View } from 'react-native';

import { useIsServerReachable } from '../../../hooks/useConnection';
import type { HubInternetStatus } from '../../../hooks/useHubInternetStatus';
import { spacing, TONES, useTheme } from '../../../theme';
import { Icon, IconTile, Text, type IconName } from '../../common';

const TILE_SIZE = 52;

const LINK_STYLES = {
  up: { icon: 'check-circle', tone: 'success' },
  down: { icon: 'close-circle', tone: 'warning' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
} as const;

type LinkState = keyof typeof LINK_STYLES;

const HUB_LINK_STATES: Record<HubInternetStatus, LinkState> = {
  connected: 'up',
  no_internet: 'down',
  offline: 'down',
  unknown: 'unknown',
};

function DiagramNode({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.node}>
      <IconTile icon={icon} size={TILE_SIZE} />
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

function DiagramLink({ state }: { state: LinkState }) {
  const { icon, tone } = LINK_STYLES[state];
  const color = TONES[tone].foreground;
  const { colors } = useTheme();
  const backgroundColor = colors[state === 'up' ? color : 'outline'];
  return (
    <View style={styles.link}>
      <View style={[styles.line, { backgroundColor }]} />
      <Icon name={icon} size={20} color={color} />
      <View style={[styles.line, { backgroundColor }]} />
    </View>
  );
}

/** The two links of the relayed route. The text beside it says the same. */
export function ConnectionDiagram({ status }: { status: HubInternetStatus }) {
  const isServerReachable = useIsServerReachable();
  return (
    <View aria-hidden style={styles.diagram}>
      <DiagramNode icon="cellphone" label="You" />
      <DiagramLink state={isServerReachable ? 'up' : 'down'} />
      <DiagramNode icon="cloud" label="Internet" />
      <DiagramLink state={HUB_LINK_STATES[status]} />
      <DiagramNode icon="home" label="Hub" />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.xl,
  },
  node: { alignItems: 'center', gap: spacing.xs },
  link: {
    flex: 1,
    height: TILE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  line: { flex: 1, height: 2 },
});
