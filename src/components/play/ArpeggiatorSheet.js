import { StyleSheet, View } from 'react-native';
import { ARPEGGIATOR_MODES } from '../../constants/parameters.js';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useParameterControl, useParameterValue } from '../../hooks/useParameter.js';
import ParameterKnob from '../knob/ParameterKnob.js';
import Sheet from '../ui/Sheet.js';
import ArpeggiatorModeButton from './ArpeggiatorModeButton.js';
import SwitchButton from './SwitchButton.js';

const KNOB_PATHS = ['arpeggiator.division', 'arpeggiator.octaveCount', 'arpeggiator.gateRatio'];

export default function ArpeggiatorSheet({ onClose }) {
  const { isWide, isShort } = useLayout();
  const selectedMode = useParameterValue('arpeggiator.mode');
  const { setValue: setMode } = useParameterControl('arpeggiator.mode');

  return (
    <Sheet title="Arpeggiator" onClose={onClose} isScrollable={false} maxWidth={560}>
      <View accessibilityRole="radiogroup" accessibilityLabel="Pattern" style={styles.modes}>
        {ARPEGGIATOR_MODES.map((mode) => (
          <ArpeggiatorModeButton
            key={mode}
            mode={mode}
            isSelected={mode === selectedMode}
            onPress={() => setMode(mode)}
            style={isWide ? styles.modeInOneRow : styles.modeInTwoRows}
          />
        ))}
      </View>
      <View style={styles.controls}>
        <View style={styles.switches}>
          <SwitchButton path="arpeggiator.isEnabled" />
          <SwitchButton path="isLatchEnabled" />
        </View>
        {KNOB_PATHS.map((path) => (
          <ParameterKnob key={path} path={path} tone="modulation" size={isShort ? 48 : 56} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  modeInOneRow: { flexGrow: 1, flexBasis: '14%' },
  modeInTwoRows: { flexGrow: 1, flexBasis: '30%' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  switches: { marginRight: SPACING.sm, gap: SPACING.sm },
});
