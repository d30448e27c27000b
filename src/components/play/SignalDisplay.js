import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme.js';
import { getTuningLabel } from '../../domain/tuningLabel.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useMeterReading } from '../../hooks/useMeterReading.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import { useServices } from '../../hooks/useServices.js';
import MidiIndicator from '../MidiIndicator.js';
import Scope from '../Scope.js';
import Badge from '../ui/Badge.js';
import HostBadge from './HostBadge.js';
import LevelMeter from './LevelMeter.js';
import PatchOverview from './PatchOverview.js';
import TuningBadge from './TuningBadge.js';
import VoiceCounter from './VoiceCounter.js';

/** The scope with its row of statuses, and the level meter beside it. */
export default function SignalDisplay() {
  const { host } = useServices();
  const hasHostTempo = useAppStore('performance', (state) => state.hostTempo !== null);
  const tuningLabel = useAppStore('performance', (state) => getTuningLabel(state.tuning));
  const modelName = useParameterValue('model');
  const reading = useMeterReading();
  const clipStyle = useAnimatedStyle(() => ({ opacity: reading.get().isClipping ? 1 : 0 }));

  return (
    <View style={styles.display}>
      <View style={styles.scope}>
        <Scope
          title={tuningLabel === '' && modelName}
          renderOverlay={(size) => <PatchOverview size={size} reading={reading} />}
        />
        <View style={styles.statusRow}>
          <View style={styles.tuning}>
            <TuningBadge label={tuningLabel} />
          </View>
          {host && !hasHostTempo && <HostBadge />}
          <MidiIndicator />
          <VoiceCounter reading={reading} />
        </View>
        <Animated.View aria-hidden testID="clip-label" style={[styles.clip, clipStyle]}>
          <Badge label="CLIP" tone="danger" />
        </Animated.View>
      </View>
      <LevelMeter reading={reading} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  scope: { flex: 1 },
  statusRow: {
    position: 'absolute',
    top: 5,
    left: 6,
    right: SPACING.md,
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  tuning: { flex: 1, flexDirection: 'row' },
  clip: { position: 'absolute', bottom: 6, right: 6 },
});
