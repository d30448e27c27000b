import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { formatCount } from '../domain/formatCount.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './ui/AppText.js';

const LIGHT_SIZE = 8;

/** A light that is on while MIDI arrives. It is absent when nothing can send any. */
export default function MidiIndicator() {
  const { host } = useServices();
  const { colors } = useTheme();
  const deviceCount = useAppStore('midi', (state) => state.devices.length);
  const isReceiving = useAppStore('midi', (state) => state.isReceiving);
  if (deviceCount === 0 && !host) {
    return null;
  }

  const sourceText = host ? 'from the host' : `${formatCount(deviceCount, 'device')} connected`;
  const lightStyle = {
    borderColor: colors.signal,
    backgroundColor: isReceiving ? colors.signal : 'transparent',
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`MIDI, ${isReceiving ? 'receiving' : sourceText}`}
      style={styles.indicator}
    >
      <View style={[styles.light, lightStyle]} />
      <AppText variant="label" tone={isReceiving ? 'signal' : 'muted'}>
        MIDI
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  light: { width: LIGHT_SIZE, height: LIGHT_SIZE, borderRadius: LIGHT_SIZE / 2, borderWidth: 1.5 },
});
