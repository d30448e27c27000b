import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ScreenHeader from '../components/ScreenHeader.js';
import AboutSection from '../components/settings/AboutSection.js';
import AppearanceSection from '../components/settings/AppearanceSection.js';
import BluetoothSection from '../components/settings/BluetoothSection.js';
import ClearMappingsSheet from '../components/settings/ClearMappingsSheet.js';
import LicensesSheet from '../components/settings/LicensesSheet.js';
import MappingsSection from '../components/settings/MappingsSection.js';
import MidiChannelSheet from '../components/settings/MidiChannelSheet.js';
import MidiSection from '../components/settings/MidiSection.js';
import PlayingSection from '../components/settings/PlayingSection.js';
import PrivacySheet from '../components/settings/PrivacySheet.js';
import PurchaseSection from '../components/settings/PurchaseSection.js';
import SyncSection from '../components/settings/SyncSection.js';
import TuningSheet from '../components/settings/TuningSheet.js';
import { SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';

const TWO_COLUMN_MIN_WIDTH = 660;

const APP_SECTIONS = [AppearanceSection, PlayingSection, SyncSection];
const MIDI_SECTIONS = [MidiSection, BluetoothSection, MappingsSection];
const ONE_COLUMN = [[...APP_SECTIONS, ...MIDI_SECTIONS, PurchaseSection, AboutSection]];
const TWO_COLUMNS = [
  [...APP_SECTIONS, PurchaseSection],
  [...MIDI_SECTIONS, AboutSection],
];

const SHEETS = {
  tuning: TuningSheet,
  midiChannel: MidiChannelSheet,
  clearMappings: ClearMappingsSheet,
  privacy: PrivacySheet,
  licenses: LicensesSheet,
};

export default function SettingsScreen() {
  const { width, gap, gutter } = useLayout();
  const [sheetName, setSheetName] = useState(null);
  const columns = width >= TWO_COLUMN_MIN_WIDTH ? TWO_COLUMNS : ONE_COLUMN;
  const OpenSheet = SHEETS[sheetName];

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Settings" />
      {/* The margins extend the scroll area over the screen's padding, to its edges. */}
      <ScrollView
        style={{ marginHorizontal: -gutter, marginBottom: -gap }}
        contentContainerStyle={[styles.columns, { paddingHorizontal: gutter, gap: gutter }]}
      >
        {columns.map((sections, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {sections.map((Section, sectionIndex) => (
              <Section key={`${columns.length}-${sectionIndex}`} onOpenSheet={setSheetName} />
            ))}
          </View>
        ))}
      </ScrollView>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flexDirection: 'row', paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  column: { flex: 1, gap: SPACING.lg },
});
