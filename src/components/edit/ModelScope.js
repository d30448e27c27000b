import { StyleSheet } from 'react-native';
import { MODELS_BY_NAME } from '../../constants/models.js';
import { SPACING } from '../../constants/theme.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import Scope from '../Scope.js';
import AppText from '../ui/AppText.js';

/** The live waveform, captioned with what the active model is. */
export default function ModelScope() {
  const { description } = MODELS_BY_NAME[useParameterValue('model')];
  return (
    <Scope>
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.description}>
        {description}
      </AppText>
    </Scope>
  );
}

const styles = StyleSheet.create({
  description: {
    position: 'absolute',
    top: 6,
    left: SPACING.md,
    right: SPACING.md,
    lineHeight: 16,
  },
});
