import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { isTempoInHeader } from '../../domain/dockLayout.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import KeyboardSizeControl from '../keyboard/KeyboardSizeControl.js';
import KeysVisibilityButton from '../keyboard/KeysVisibilityButton.js';
import OctaveButtons from '../keyboard/OctaveButtons.js';
import RangeStrip from '../keyboard/RangeStrip.js';
import ArpeggiatorControl from './ArpeggiatorControl.js';
import SwitchButton from './SwitchButton.js';
import TempoControl from './TempoControl.js';

/** The controls directly above the keys: one row on wide layouts and two in portrait. */
function PerformanceBar() {
  const { host } = useServices();
  const layout = useLayout();
  return (
    <View style={layout.isWide ? styles.row : styles.stack}>
      <View style={[styles.row, layout.isWide && styles.flexible]}>
        <OctaveButtons />
        <RangeStrip />
        <KeyboardSizeControl />
        {host && <KeysVisibilityButton />}
      </View>
      <View style={styles.row}>
        <SwitchButton path="isLatchEnabled" />
        <ArpeggiatorControl />
        {!isTempoInHeader(layout) && <TempoControl style={styles.trailing} />}
      </View>
    </View>
  );
}

export default memo(PerformanceBar);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { flexDirection: 'column-reverse', gap: SPACING.sm },
  flexible: { flex: 1 },
  trailing: { marginLeft: 'auto' },
});
