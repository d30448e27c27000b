import { StyleSheet, View } from 'react-native';
import { KNOB_TEXT_LINE_HEIGHT } from '../../domain/editLayout.js';
import { getOriginPosition } from '../../domain/knob.js';
import { formatParameterValue } from '../../domain/parameterText.js';
import { toNormalizedValue } from '../../domain/parameterValue.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import KnobDial from './KnobDial.js';
import MappingBadge from './MappingBadge.js';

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

/** The part of a Knob that is dragged: its label, and a dial at the live value of `parameter`. */
export default function KnobFace({
  parameter,
  label,
  tone,
  size,
  isNarrow,
  dragMode,
  midiStatus,
  onAccessibilityAction,
}) {
  const { colors } = useTheme();
  const value = useParameterValue(parameter.path);
  const isActive = dragMode !== null;

  return (
    <View
      accessible
      collapsable={false}
      accessibilityRole="adjustable"
      aria-label={parameter.name}
      aria-valuetext={formatParameterValue(parameter, value, dragMode === 'fine')}
      accessibilityHint={MIDI_STATUS_HINTS[midiStatus]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => onAccessibilityAction(event.nativeEvent.actionName)}
      style={styles.face}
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
          position={toNormalizedValue(parameter, value)}
          originPosition={getOriginPosition(parameter)}
          isActive={isActive}
          isDimmed={midiStatus === 'softTakeover' && !isActive}
        />
        {midiStatus && <MappingBadge tone={tone} isWaiting={midiStatus === 'softTakeover'} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center' },
  label: { height: KNOB_TEXT_LINE_HEIGHT, maxWidth: '100%' },
  narrowLabel: { fontSize: 10, letterSpacing: 0.3 },
});
