import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { splitIntoRows } from '../../domain/editLayout.js';
import ParameterKnob from '../knob/ParameterKnob.js';
import SwitchButton from '../play/SwitchButton.js';

/** Lays out the controls of `paths` in even rows. `togglePath` is drawn as a button, not a knob. */
export default function KnobRows({
  paths,
  labelsByPath,
  togglePath,
  tone,
  knobsPerRow,
  dialSize,
  isNarrow,
}) {
  const renderControl = (path) =>
    path === togglePath ? (
      <View key={path} style={styles.toggleCell}>
        <SwitchButton path={path} />
      </View>
    ) : (
      <ParameterKnob
        key={path}
        path={path}
        label={labelsByPath?.[path]}
        tone={tone}
        size={dialSize}
        isNarrow={isNarrow}
      />
    );

  return (
    <View style={styles.rows}>
      {splitIntoRows(paths, knobsPerRow).map((rowPaths, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowPaths.map(renderControl)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.sm },
  row: { flexDirection: 'row' },
  toggleCell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
