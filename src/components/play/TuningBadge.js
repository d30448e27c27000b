import { useState } from 'react';
import { getTuningLabel } from '../../domain/tuningLabel.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import TuningSheet from '../settings/TuningSheet.js';
import Badge from '../ui/Badge.js';
import Touchable from '../ui/Touchable.js';

const HIT_SLOP = 12;

/** Names the tuning whenever it is not standard concert pitch, and opens its editor. */
export default function TuningBadge() {
  const label = useAppStore('performance', (state) => getTuningLabel(state.tuning));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {label !== '' && (
        <Touchable
          label={label}
          accessibilityHint="Changes the tuning"
          hitSlop={HIT_SLOP}
          onPress={() => setIsSheetVisible(true)}
        >
          <Badge label={label} tone="accent" />
        </Touchable>
      )}
      {isSheetVisible && <TuningSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
