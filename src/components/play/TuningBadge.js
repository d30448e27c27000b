import { useNavigation } from '@react-navigation/native';
import { getTuningLabel } from '../../domain/tuningLabel.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import Badge from '../ui/Badge.js';
import Touchable from '../ui/Touchable.js';

const HIT_SLOP = 12;

/** Names the tuning whenever it is not standard concert pitch, and leads to its settings. */
export default function TuningBadge() {
  const navigation = useNavigation();
  const label = useAppStore('performance', (state) => getTuningLabel(state.tuning));
  if (!label) {
    return null;
  }
  return (
    <Touchable
      label={`Tuning: ${label}`}
      accessibilityHint="Opens Settings"
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('Settings')}
    >
      <Badge label={label} tone="accent" />
    </Touchable>
  );
}
