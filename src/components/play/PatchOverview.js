import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { SPACING } from '../../constants/theme.js';
import { getPatchStages, getStageLayout } from '../../domain/patchStages.js';
import { StoresContext } from '../../hooks/contexts.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';
import { usePausableStores } from '../../hooks/usePausableStores.js';
import { useSilenceStyle } from '../../hooks/useSilenceStyle.js';
import AppText from '../ui/AppText.js';
import PatchStage from './PatchStage.js';

const selectEffectTypes = (patch) => patch.fx.map(({ type }) => type);

/** Fills a silent scope of `size` with the patch's signal path, strung along the flat trace. */
export default function PatchOverview({ size, reading }) {
  // The tiles are invisible while notes sound, so turning a knob does not redraw them then.
  const { stores, setPaused } = usePausableStores();
  const description = useAppStore('patch', ({ preset }) => preset.description ?? preset.name);
  const stages = getPatchStages(useAudiblePatch(useShallow(selectEffectTypes)));
  const layout = getStageLayout(size, stages.length);
  const silenceStyle = useSilenceStyle(reading, setPaused);

  return (
    <Animated.View aria-hidden testID="patch-overview" style={[styles.overview, silenceStyle]}>
      <View style={styles.above}>
        {layout.isLarge && (
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.stages}>
        <StoresContext value={stores}>
          {stages.map((stage) => (
            <PatchStage key={stage.key} stage={stage} layout={layout} />
          ))}
        </StoresContext>
      </View>
      <View style={styles.below}>
        {layout.isLarge && <AppText variant="caption">Play a key to see its waveform</AppText>}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overview: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  above: { flex: 1, maxWidth: '90%', justifyContent: 'center', top: SPACING.md },
  stages: { flexDirection: 'row' },
  below: { flex: 1, justifyContent: 'center', top: SPACING.sm },
});
