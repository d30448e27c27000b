import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { getStepValues } from '../../domain/knob.js';
import { formatParameterValue } from '../../domain/parameterText.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';

/** Lists every step of a knob whose values have names, such as chords and divisions. */
export default function NamedValueSheet({ parameter, value, onSubmit, onClose }) {
  const selectedName = formatParameterValue(parameter, value);

  return (
    <Sheet title={parameter.name} onClose={onClose}>
      <View style={styles.grid}>
        {getStepValues(parameter).map((stepValue) => {
          const name = formatParameterValue(parameter, stepValue);
          return (
            <View key={name} style={styles.cell}>
              <Button
                label={name}
                isSelected={name === selectedName}
                onPress={() => onSubmit(stepValue)}
                style={styles.button}
              />
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
