import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

/** Shows the chosen `text` of the setting `name`, and fills the rest of its row. */
export default function PickerButton({ name, text, leading, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${name}: ${text}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.raised }]}
    >
      {leading}
      <AppText variant="button" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      <ChevronDown size={16} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: CONTROL_HEIGHT,
    paddingLeft: 10,
    paddingRight: SPACING.sm,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flex: 1 },
});
