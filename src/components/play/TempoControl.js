import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { TEMPO_PARAMETER } from '../../domain/tempo.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useStores } from '../../hooks/useStores.js';
import ValueEntrySheet from '../knob/ValueEntrySheet.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import Touchable from '../ui/Touchable.js';
import HostBadge from './HostBadge.js';
import TempoReadout from './TempoReadout.js';

const STEP_HIT_SLOP = 6;

/** Steps, types and taps the tempo. While a host sets the tempo it only shows it. */
export default function TempoControl({ style }) {
  const tempo = useAppStore('performance', (state) => state.tempo);
  const hostTempo = useAppStore('performance', (state) => state.hostTempo);
  const { setParameter, stepTempo, tapTempo } = useStores().performance.getState();
  const playTick = useHaptics();
  const [isTyping, setIsTyping] = useState(false);

  if (hostTempo !== null) {
    return (
      <View
        accessible
        accessibilityLabel={`Tempo ${hostTempo.toFixed(1)}, set by the host`}
        style={[styles.control, styles.hostedControl, style]}
      >
        <TempoReadout tempo={hostTempo} />
        <HostBadge />
      </View>
    );
  }

  function handleTap() {
    tapTempo();
    playTick();
  }

  return (
    <View style={[styles.control, style]}>
      <IconButton
        icon={Minus}
        iconSize={16}
        label="Decrease tempo"
        isDisabled={tempo <= TEMPO_PARAMETER.min}
        onPress={() => stepTempo(-1)}
        style={styles.stepButton}
        hitSlop={STEP_HIT_SLOP}
      />
      <Touchable
        label="Tempo"
        aria-valuetext={tempo.toFixed(1)}
        accessibilityHint="Type a tempo"
        onPress={() => setIsTyping(true)}
      >
        <TempoReadout tempo={tempo} />
      </Touchable>
      <IconButton
        icon={Plus}
        iconSize={16}
        label="Increase tempo"
        isDisabled={tempo >= TEMPO_PARAMETER.max}
        onPress={() => stepTempo(1)}
        style={styles.stepButton}
        hitSlop={STEP_HIT_SLOP}
      />
      <Button label="TAP" accessibilityLabel="Tap tempo" onPress={handleTap} style={styles.tap} />
      {isTyping && (
        <ValueEntrySheet
          parameter={TEMPO_PARAMETER}
          onSubmit={(typedTempo) => setParameter('tempo', typedTempo)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
  hostedControl: { gap: SPACING.sm },
  stepButton: { width: 32 },
  tap: { paddingHorizontal: 10 },
});
