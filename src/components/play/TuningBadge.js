import { useState } from 'react';
import { StyleSheet } from 'react-native';
import TuningSheet from '../settings/TuningSheet.js';
import Badge from '../ui/Badge.js';
import Touchable from '../ui/Touchable.js';

const HIT_SLOP = 12;

/** Shows the `label` of getTuningLabel unless it is empty, and opens the tuning editor. */
export default function TuningBadge({ label }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {label !== '' && (
        <Touchable
          label={label}
          accessibilityHint="Changes the tuning"
          hitSlop={HIT_SLOP}
          onPress={() => setIsSheetVisible(true)}
          style={styles.badge}
        >
          <Badge label={label} tone="accent" />
        </Touchable>
      )}
      {isSheetVisible && <TuningSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
});
