import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useMeterReading } from '../../hooks/useMeterReading.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import { useServices } from '../../hooks/useServices.js';
import MidiIndicator from '../MidiIndicator.js';
import Scope from '../Scope.js';
import AppText from '../ui/AppText.js';
import HostBadge from './HostBadge.js';
import LevelMeter from './LevelMeter.js';
import TuningBadge from './TuningBadge.js';
import VoiceCounter from './VoiceCounter.js';

/** The scope with its status corners, and the level meter beside it. */
export default function SignalDisplay() {
  const { host } = useServices();
  const hasHostTempo = useAppStore('performance', (state) => state.hostTempo !== null);
  const modelName = useParameterValue('model');
  const reading = useMeterReading();
  const clipStyle = useAnimatedStyle(() => ({ opacity: reading.get().isClipping ? 1 : 0 }));

  return (
    <View style={styles.display}>
      <View style={styles.scope}>
        <Scope title={modelName} />
        <View style={[styles.statusRow, styles.topRow]}>
          <Animated.View aria-hidden testID="clip-label" style={clipStyle}>
            <AppText variant="label" tone="danger">
              Clip
            </AppText>
          </Animated.View>
          <VoiceCounter reading={reading} />
        </View>
        <View style={[styles.statusRow, styles.bottomRow]}>
          {host && !hasHostTempo && <HostBadge />}
          <TuningBadge />
          <MidiIndicator style={styles.midiIndicator} />
        </View>
      </View>
      <LevelMeter reading={reading} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  scope: { flex: 1 },
  statusRow: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  topRow: { top: 7, right: SPACING.md },
  bottomRow: { bottom: 7, left: SPACING.sm, right: SPACING.md },
  midiIndicator: { marginLeft: 'auto' },
});
