import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Radio from 'lucide-react-native/icons/radio';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { getKnobParameter, getOriginPosition } from '../../domain/knob.js';
import { getLearnPrompt } from '../../domain/learnPrompt.js';
import { formatParameterValue } from '../../domain/parameterText.js';
import { toNormalizedValue } from '../../domain/parameterValue.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import { useServices } from '../../hooks/useServices.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import KnobDial from './KnobDial.js';

const STATUS_STYLES = {
  waiting: { Icon: Radio, tone: 'accent' },
  bound: { Icon: Check, tone: 'signal' },
  noController: { Icon: Unplug, tone: 'muted' },
};

/** `learn` is the midi store's learn state. The dial follows the controller once it is bound. */
export default function MidiLearnSheet({ learn }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { host } = useServices();
  const { cancelLearn, deleteMapping } = useStores().midi.getState();
  const hasDevice = useAppStore('midi', (state) => state.devices.length > 0);
  const mapping = useAppStore('midi', (state) =>
    state.mappings.find(({ paramPath }) => paramPath === learn.path)
  );
  const parameter = getKnobParameter(learn.path, useParameterValue('model'));
  const value = useParameterValue(learn.path);
  const { status, heading, message } = getLearnPrompt(learn, mapping, hasDevice || Boolean(host));
  const { Icon, tone } = STATUS_STYLES[status];

  function removeMapping() {
    deleteMapping(mapping.id);
    cancelLearn();
  }

  function openSettings() {
    cancelLearn();
    navigation.navigate('Settings');
  }

  const footer = (
    <>
      {mapping && (
        <Button label="Remove mapping" variant="danger" onPress={removeMapping} isLarge />
      )}
      {status === 'bound' ? (
        <Button label="Done" variant="primary" onPress={cancelLearn} isLarge />
      ) : (
        <Button label="Cancel" onPress={cancelLearn} isLarge />
      )}
      {status === 'noController' && !mapping && (
        <Button label="Open Settings" variant="primary" onPress={openSettings} isLarge />
      )}
    </>
  );

  return (
    <Sheet title={`MIDI Learn: ${parameter.name}`} onClose={cancelLearn} footer={footer}>
      <View
        style={[styles.status, { backgroundColor: colors.display, borderColor: colors.border }]}
      >
        <View style={styles.knob}>
          <KnobDial
            size={60}
            color={colors[tone]}
            position={toNormalizedValue(parameter, value)}
            originPosition={getOriginPosition(parameter)}
          />
          <AppText variant="value">{formatParameterValue(parameter, value)}</AppText>
        </View>
        <View role="status" aria-live="polite" style={styles.texts}>
          <View style={styles.headingRow}>
            <Icon size={18} color={colors[tone]} />
            <AppText variant="bodyStrong" style={styles.heading}>
              {heading}
            </AppText>
          </View>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  knob: { minWidth: 68, alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: { flex: 1 },
});
