import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';

const ALL_CHANNELS = 0;
const CHANNELS = Array.from({ length: 16 }, (_, index) => index + 1);

export default function MidiChannelSheet({ onClose }) {
  const { isWide } = useLayout();
  const selectedChannel = useAppStore('performance', (state) => state.midiChannel);
  const setParameter = useAppStore('performance', (state) => state.setParameter);

  function selectChannel(channel) {
    setParameter('midiChannel', channel);
    onClose();
  }

  return (
    <Sheet title="MIDI channel" maxWidth={480} onClose={onClose}>
      <AppText tone="muted">Choose which channel Siang listens on.</AppText>
      <View role="radiogroup" aria-label="MIDI channel" style={styles.grid}>
        {[[ALL_CHANNELS], ...splitIntoChunks(CHANNELS, isWide ? 8 : 4)].map((channels) => (
          <View key={channels[0]} style={styles.row}>
            {channels.map((channel) => (
              <Button
                key={channel}
                isLarge
                role="radio"
                label={channel === ALL_CHANNELS ? 'All channels' : String(channel)}
                accessibilityLabel={channel === ALL_CHANNELS ? undefined : `Channel ${channel}`}
                isSelected={channel === selectedChannel}
                onPress={() => selectChannel(channel)}
                style={styles.button}
              />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
