import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ban from 'lucide-react-native/icons/ban';
import Flame from 'lucide-react-native/icons/flame';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import Orbit from 'lucide-react-native/icons/orbit';
import Radio from 'lucide-react-native/icons/radio';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { EFFECTS } from '../../constants/effects.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Sheet from '../ui/Sheet.js';
import Touchable from '../ui/Touchable.js';

const CELL_PADDING = 3;
// On a short layout below this width, the descriptions would push the last row out of view.
const DESCRIPTIONS_MIN_WIDTH = 660;

const EFFECT_ICONS = {
  None: Ban,
  Delay: AudioLines,
  Repeat,
  Distortion: Flame,
  Decimator: Grid3x3,
  Chorus: Layers,
  Reverb: Radio,
  Phaser: Orbit,
  Tremolo: Activity,
};

const [EMPTY_EFFECT, ...AUDIBLE_EFFECTS] = EFFECTS;

export default function EffectPickerSheet({ title, selectedType, onSelect, onClose }) {
  const { colors } = useTheme();
  const { isWide, isShort, width } = useLayout();
  const hasDescriptions = !(isWide && isShort && width < DESCRIPTIONS_MIN_WIDTH);

  return (
    <Sheet title={title} onClose={onClose} maxWidth={720}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {[...AUDIBLE_EFFECTS, EMPTY_EFFECT].map(({ type, label, description }) => {
          const Icon = EFFECT_ICONS[type] ?? Activity;
          const isSelected = type === selectedType;
          return (
            <View key={type} style={[styles.cell, isWide && styles.wideCell]}>
              <Touchable
                role="radio"
                label={label}
                accessibilityHint={description}
                isSelected={isSelected}
                hitSlop={CELL_PADDING}
                onPress={() => onSelect(type)}
                style={[
                  styles.tile,
                  { backgroundColor: colors[isSelected ? 'selected' : 'raised'] },
                ]}
              >
                <Icon size={20} color={colors[isSelected ? 'accent' : 'modulation']} />
                <View style={styles.texts}>
                  <AppText variant="button" tone={isSelected ? 'accent' : 'text'} numberOfLines={1}>
                    {label}
                  </AppText>
                  {hasDescriptions && (
                    <AppText variant="caption" style={styles.description}>
                      {description}
                    </AppText>
                  )}
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  wideCell: { width: '33.33%' },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  description: { lineHeight: 16 },
});
