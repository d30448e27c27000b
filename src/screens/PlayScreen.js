import { StyleSheet, View } from 'react-native';
import PlayKnobs from '../components/play/PlayKnobs.js';
import SignalDisplay from '../components/play/SignalDisplay.js';
import TempoControl from '../components/play/TempoControl.js';
import ScreenHeader from '../components/ScreenHeader.js';
import { isTempoInHeader } from '../domain/dockLayout.js';
import { getPlayLayout } from '../domain/playLayout.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useLayout } from '../hooks/useLayout.js';

/** The upper part of the instrument. The keys and their controls below it are the KeyboardDock. */
export default function PlayScreen() {
  const layout = useLayout();
  const { gap } = layout;
  const areKeysVisible = useAppStore('keyboard', (state) => state.areKeysVisible);
  const { isStacked, hasSecondRow, knobSize, cardSize } = getPlayLayout(layout, areKeysVisible);

  return (
    <View style={[styles.fill, { gap }]}>
      <ScreenHeader actions={isTempoInHeader(layout) && <TempoControl />} />
      <View style={[styles.fill, { flexDirection: isStacked ? 'column' : 'row', gap }]}>
        <SignalDisplay />
        <PlayKnobs knobSize={knobSize} hasSecondRow={hasSecondRow} style={cardSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
