import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { StoresContext } from '../../hooks/contexts.js';
import { usePausableStores } from '../../hooks/usePausableStores.js';
import { useSilenceStyle } from '../../hooks/useSilenceStyle.js';
import SignalPath from './SignalPath.js';

/** Fills a silent scope of `size` with the patch's signal path, strung along the flat trace. */
function PatchOverview({ size, reading }) {
  // The overview is invisible while notes sound, so a knob or a preset does not redraw it then.
  const { stores, setPaused } = usePausableStores();
  const silenceStyle = useSilenceStyle(reading, setPaused);

  return (
    <Animated.View aria-hidden testID="patch-overview" style={[styles.overview, silenceStyle]}>
      <StoresContext value={stores}>
        <SignalPath size={size} />
      </StoresContext>
    </Animated.View>
  );
}

export default memo(PatchOverview);

const styles = StyleSheet.create({
  overview: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
});
