import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

export default function EmptySlot({ slotName, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`Add an effect to ${slotName}`}
      hitSlop={0}
      onPress={onPress}
      style={[styles.slot, { backgroundColor: colors.display, borderColor: colors.border }]}
    >
      <Plus size={24} color={colors.modulation} />
      <AppText variant="bodyStrong" tone="modulation">
        Add an effect
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
