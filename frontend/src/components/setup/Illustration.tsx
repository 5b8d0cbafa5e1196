import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radius,
  shadow,
  spacing,
  TONES,
  useIsHeightCompact,
  useTheme,
  type Tone,
} from '../../theme';
import { Icon, Pulse, Text, type IconName } from '../common';

type BackdropProps = { tone?: Tone; isPulsing?: boolean; children: ReactNode };

const DIAMETER = 172;

/** The disc behind a decorative drawing. */
function Backdrop({ tone = 'primary', isPulsing, children }: BackdropProps) {
  const { colors } = useTheme();
  const isHeightCompact = useIsHeightCompact();
  if (isHeightCompact) return null;
  const Disc = isPulsing ? Pulse : View;
  return (
    <View aria-hidden style={styles.frame}>
      <Disc
        style={[
          styles.disc,
          { backgroundColor: colors[TONES[tone].container] },
        ]}
      />
      {children}
    </View>
  );
}

export function IconIllustration({
  icon,
  ...backdropProps
}: Omit<BackdropProps, 'children'> & { icon: IconName }) {
  const { colors } = useTheme();
  const { foreground } = TONES[backdropProps.tone ?? 'primary'];
  return (
    <Backdrop {...backdropProps}>
      <View style={[styles.badge, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={48} color={foreground} />
      </View>
    </Backdrop>
  );
}

/** The hub, with `label` marked where it is printed. */
export function HubIllustration({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Backdrop>
      <View
        style={[
          styles.hub,
          { backgroundColor: colors.card, borderColor: colors.outline },
        ]}
      >
        <View style={[styles.light, { backgroundColor: colors.accent }]} />
        <View style={[styles.label, { borderColor: colors.accent }]}>
          <Text variant="label" color="muted" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </View>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  disc: { position: 'absolute', inset: 0, borderRadius: radius.full },
  badge: {
    padding: spacing.xl,
    borderRadius: radius.sheet,
    boxShadow: shadow.card,
  },
  hub: {
    width: 160,
    alignItems: 'center',
    gap: 20,
    padding: 18,
    borderWidth: 1,
    borderRadius: 22,
  },
  light: { width: 10, height: 10, borderRadius: radius.full },
  label: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: spacing.sm,
  },
});
