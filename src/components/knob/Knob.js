import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KNOB_TEXT_LINE_HEIGHT } from '../../domain/editLayout.js';
import Touchable from '../ui/Touchable.js';
import KnobFace from './KnobFace.js';
import KnobValue from './KnobValue.js';

const VALUE_HIT_SLOP = { top: 8, bottom: 18 };

/**
 * A label, a dial and a value. `dragMode` is null, 'coarse' or 'fine'; `midiStatus` is null,
 * 'mapped' or 'softTakeover'. Only the children read the value, because every render of a
 * GestureDetector reconfigures its native gestures.
 */
export default function Knob({ gesture, onPressValue, ...faceProps }) {
  const { parameter, tone, isNarrow, dragMode } = faceProps;

  return (
    <View style={styles.knob}>
      <GestureDetector gesture={gesture}>
        <KnobFace {...faceProps} />
      </GestureDetector>
      <Touchable
        label={`Enter ${parameter.name}`}
        onPress={onPressValue}
        hitSlop={VALUE_HIT_SLOP}
        style={styles.valueButton}
      >
        <KnobValue
          parameter={parameter}
          tone={dragMode === null ? 'text' : tone}
          isFine={dragMode === 'fine'}
          isNarrow={isNarrow}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  knob: { flex: 1, minWidth: 0 },
  valueButton: { height: KNOB_TEXT_LINE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
