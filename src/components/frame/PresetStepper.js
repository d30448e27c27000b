import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import Touchable from '../ui/Touchable.js';

const DOT_SIZE = 7;
const LINE_HEIGHT = 26;
const MIN_NAME_SCALE = 0.8;
const WIDE_MAX_WIDTH = 560;

/** The loaded preset's name between previous and next arrows. The name opens Presets. */
export default function PresetStepper() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isWide, isTablet } = useLayout();
  const { name, group, thaiName } = useAppStore('patch', (state) => state.preset);
  const isModified = useAppStore('patch', (state) => state.isModified);
  const { loadAdjacentPreset } = useStores().presetActions.getState();
  const displayColors = { backgroundColor: colors.display, borderColor: colors.border };

  return (
    <View style={[styles.stepper, isWide && [styles.display, displayColors]]}>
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
        <View style={isWide ? styles.inlineTexts : styles.stackedTexts}>
          <View style={styles.nameRow}>
            <AppText
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              adjustsFontSizeToFit
              minimumFontScale={MIN_NAME_SCALE}
              style={[styles.name, isWide && !isTablet && styles.compactName]}
            >
              {name}
            </AppText>
            {isModified && (
              <View testID="unsaved-dot" style={[styles.dot, { backgroundColor: colors.accent }]} />
            )}
          </View>
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={!isWide && styles.stackedGroup}
          >
            {[group, thaiName].filter((text) => text && text !== name).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon={ChevronRight} label="Next preset" onPress={() => loadAdjacentPreset(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  display: {
    height: CONTROL_HEIGHT,
    maxWidth: WIDE_MAX_WIDTH,
    borderWidth: 1,
    borderRadius: RADII.control + 1,
  },
  preset: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  stackedTexts: { alignItems: 'center' },
  // A group that does not fit beside the name wraps onto a second line, which is clipped.
  inlineTexts: {
    height: LINE_HEIGHT,
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, fontSize: 17, lineHeight: LINE_HEIGHT },
  compactName: { fontSize: 15 },
  stackedGroup: { maxWidth: '100%', marginTop: -4 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
