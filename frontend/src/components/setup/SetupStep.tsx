import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Screen } from '../common';

type Props = { stepNumber: number; footer: ReactNode; children: ReactNode };

const STEP_COUNT = 4;

export function SetupStep({ stepNumber, footer, children }: Props) {
  const { colors } = useTheme();
  return (
    <Screen width="form" footer={footer}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_COUNT}`}
        style={styles.progress}
      >
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  colors[index < stepNumber ? 'accent' : 'outline'],
              },
            ]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.full },
});
