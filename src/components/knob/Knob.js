import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KNOB_TEXT_LINE_HEIGHT } from '../../domain/editLayout.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import KnobDial from './KnobDial.js';
import MappingBadge from './MappingBadge.js';

const VALUE_HIT_SLOP = { top: 8, bottom: 18 };

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'reset', label: 'Reset' },
  { name: 'longpress', label: 'MIDI Learn' },
];

const MIDI_STATUS_HINTS = {
  mapped: 'Mapped to a MIDI controller',
  softTakeover: 'Waiting for the MIDI controller to reach this value',
};

/**
 * A label, a dial and a value. `dragMode` is null, 'coarse' or 'fine'; `midiStatus` is null,
 * 'mapped' or 'softTakeover'.
 */
export default function Knob({
  label,
  name,
  valueText,
  position,
  originPosition,
  tone,
  size,
  isNarrow,
  dragMode,
  midiStatus,
  gesture,
  onAccessibilityAction,
  onPressValue,
}) {
  const { colors } = useTheme();
  const isActive = dragMode !== null;

  return (
    <View style={styles.knob}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={name}
          aria-valuetext={valueText}
          accessibilityHint={MIDI_STATUS_HINTS[midiStatus]}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={(event) => onAccessibilityAction(event.nativeEvent.actionName)}
          style={styles.dragArea}
        >
          <AppText
            variant="label"
            tone={isActive ? tone : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.label, isNarrow && styles.narrowLabel]}
          >
            {dragMode === 'fine' ? 'Fine' : label}
          </AppText>
          <View>
            <KnobDial
              size={size}
              color={colors[tone]}
              position={position}
              originPosition={originPosition}
              isActive={isActive}
              isDimmed={midiStatus === 'softTakeover' && !isActive}
            />
            {midiStatus && <MappingBadge tone={tone} isWaiting={midiStatus === 'softTakeover'} />}
          </View>
        </View>
      </GestureDetector>
      <Touchable
        label={`Enter ${name}`}
        onPress={onPressValue}
        hitSlop={VALUE_HIT_SLOP}
        style={styles.valueButton}
      >
        <AppText
          variant="value"
          tone={isActive ? tone : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isNarrow && styles.narrowValue}
        >
          {valueText}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  knob: { flex: 1, minWidth: 0 },
  dragArea: { alignItems: 'center' },
  label: { height: KNOB_TEXT_LINE_HEIGHT, maxWidth: '100%' },
  narrowLabel: { fontSize: 10, letterSpacing: 0.3 },
  valueButton: { height: KNOB_TEXT_LINE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  narrowValue: { fontSize: 11.5 },
});
