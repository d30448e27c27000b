import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../ui/IconButton.js';
import ArpeggiatorSheet from './ArpeggiatorSheet.js';
import SwitchButton from './SwitchButton.js';

/** The Arp switch, joined to the button that opens its settings. */
export default function ArpeggiatorControl() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.control}>
      <SwitchButton path="arpeggiator.isEnabled" style={styles.leadingPart} />
      <IconButton
        icon={ChevronDown}
        iconSize={16}
        label="Arpeggiator settings"
        isFilled
        onPress={() => setIsSheetVisible(true)}
        style={styles.trailingPart}
      />
      {isSheetVisible && <ArpeggiatorSheet onClose={() => setIsSheetVisible(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', gap: 1 },
  leadingPart: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  trailingPart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
