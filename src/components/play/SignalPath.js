import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { SPACING } from '../../constants/theme.js';
import { getPatchStages, getStageLayout } from '../../domain/patchStages.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';
import AppText from '../ui/AppText.js';
import PatchStage from './PatchStage.js';

const selectEffectTypes = (patch) => patch.fx.map(({ type }) => type);

/** The patch's stages as tiles along the centre line of a display of `size`. */
export default function SignalPath({ size }) {
  const description = useAppStore('patch', ({ preset }) => preset.description ?? preset.name);
  const stages = getPatchStages(useAudiblePatch(useShallow(selectEffectTypes)));
  const layout = getStageLayout(size, stages.length);

  return (
    <>
      <View style={styles.above}>
        {layout.isLarge && (
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.stages}>
        {stages.map((stage) => (
          <PatchStage key={stage.key} stage={stage} layout={layout} />
        ))}
      </View>
      <View style={styles.below}>
        {layout.isLarge && <AppText variant="caption">Play a key to see its waveform</AppText>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, maxWidth: '90%', justifyContent: 'center', top: SPACING.md },
  stages: { flexDirection: 'row' },
  below: { flex: 1, justifyContent: 'center', top: SPACING.sm },
});
