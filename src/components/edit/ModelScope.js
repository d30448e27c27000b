import { StyleSheet } from 'react-native';
import { MODELS_BY_NAME } from '../../constants/models.js';
import { SPACING } from '../../constants/theme.js';
import { useMeterReading } from '../../hooks/useMeterReading.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import PatchOverview from '../play/PatchOverview.js';
import Scope from '../Scope.js';
import AppText from '../ui/AppText.js';

// In a lower display the description would cover the waveform.
const DESCRIPTION_MIN_HEIGHT = 150;

/** The live waveform, captioned with what the active model is. */
export default function ModelScope() {
  const { name, description } = MODELS_BY_NAME[useParameterValue('model')];
  const reading = useMeterReading();
  const renderOverlay = (size) => (
    <>
      <PatchOverview size={size} reading={reading} />
      {size.height >= DESCRIPTION_MIN_HEIGHT && (
        <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.description}>
          {description}
        </AppText>
      )}
    </>
  );
  return <Scope title={name} renderOverlay={renderOverlay} />;
}

const styles = StyleSheet.create({
  description: {
    position: 'absolute',
    top: 'auto',
    bottom: 6,
    left: SPACING.md,
    right: SPACING.md,
    lineHeight: 16,
  },
});
