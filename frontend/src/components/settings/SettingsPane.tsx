import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme';
import { SectionTitle, useScreenPadding } from '../common';
import { SETTINGS_PAGE_TITLES, type SettingsPage } from './settingsPages';

type Props = { page: SettingsPage; hidden: boolean; children: ReactNode };

/** A settings page below its title, in the detail pane of a tablet. */
export function SettingsPane({ page, hidden, children }: Props) {
  const padding = useScreenPadding();
  return (
    <View style={hidden ? styles.hidden : styles.pane}>
      <View style={[padding, styles.header]}>
        <View style={styles.column}>
          <SectionTitle>{SETTINGS_PAGE_TITLES[page]}</SectionTitle>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  hidden: { display: 'none' },
  header: { paddingBottom: spacing.md },
  column: { width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' },
});
