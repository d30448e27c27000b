import { StyleSheet } from 'react-native';
import { formatParameterValue } from '../../domain/parameterText.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import AppText from '../ui/AppText.js';

/** The live value of `parameter` as text. `isFine` adds digits. */
export default function KnobValue({ parameter, tone, isFine, isNarrow }) {
  const value = useParameterValue(parameter.path);
  return (
    <AppText
      variant="value"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isNarrow && styles.narrow}
    >
      {formatParameterValue(parameter, value, isFine)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  narrow: { fontSize: 11.5 },
});
