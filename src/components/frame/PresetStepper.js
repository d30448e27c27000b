import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import Touchable from '../ui/Touchable.js';

const DOT_SIZE = 7;

/** The loaded preset's name between previous and next arrows. The name opens Presets. */
export default function PresetStepper({ style }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { name, group, thaiName } = useAppStore('patch', (state) => state.preset);
  const isModified = useAppStore('patch', (state) => state.isModified);
  const { loadAdjacentPreset } = useStores().presetActions.getState();

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={ChevronLeft}
        label="Previous preset"
        onPress={() => loadAdjacentPreset(-1)}
      />
      <Touchable
        label={`Current preset: ${name}${isModified ? ', unsaved changes' : ''}`}
        accessibilityHint="Opens the preset list"
        hitSlop={0}
        onPress={() => navigation.navigate('Presets')}
        style={styles.preset}
      >
        <View style={styles.nameRow}>
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {name}
          </AppText>
          {isModified && (
            <View testID="unsaved-dot" style={[styles.dot, { backgroundColor: colors.accent }]} />
          )}
        </View>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.group}>
          {thaiName ? `${group} · ${thaiName}` : group}
        </AppText>
      </Touchable>
      <IconButton icon={ChevronRight} label="Next preset" onPress={() => loadAdjacentPreset(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  preset: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, fontSize: 17 },
  group: { maxWidth: '100%', marginTop: -4 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
