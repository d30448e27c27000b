import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { getPresetSubtitle } from '../../domain/presetBrowser.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import ModelGlyph from '../edit/ModelGlyph.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

const ICON_SIZE = 18;

// A cell that shows another preset usually keeps its icons.
const MenuIcon = memo(Ellipsis);
const FavoriteIcon = memo(Star);

function PresetCell({ preset, width }) {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const stores = useStores();
  const playTick = useHaptics();
  const { id, name, thaiName, isFactory } = preset;
  const isLoaded = useAppStore('patch', (state) => state.preset.id === id);
  const isModified = useAppStore('patch', (state) => state.preset.id === id && state.isModified);
  const isFavorite = useAppStore('settings', (state) => state.favoritePresetIds.includes(id));
  const subtitle = getPresetSubtitle(preset);

  function loadPreset() {
    // After a search the software keyboard would cover the keys that audition the preset.
    Keyboard.dismiss();
    playTick();
    stores.patch.getState().loadPreset(preset);
  }

  function toggleFavorite() {
    playTick();
    stores.settings.getState().toggleFavorite(id);
  }

  return (
    <View style={[styles.cell, { width }, isLoaded && { backgroundColor: colors.selected }]}>
      <View style={styles.main}>
        <Touchable
          label={name}
          accessibilityHint={isModified ? `Edited. ${subtitle}` : subtitle}
          isSelected={isLoaded}
          hitSlop={0}
          onPress={loadPreset}
          style={styles.loadButton}
        >
          {isTablet && (
            <ModelGlyph
              modelName={preset.patch.model}
              color={isLoaded ? colors.accent : colors.signal}
            />
          )}
          <View style={styles.main}>
            <View style={styles.titleRow}>
              <AppText
                variant="bodyStrong"
                tone={isLoaded ? 'accent' : 'text'}
                numberOfLines={1}
                style={styles.title}
              >
                {name}
                {thaiName && (
                  <AppText tone="muted" style={styles.thaiName}>{`  ${thaiName}`}</AppText>
                )}
              </AppText>
              {isModified && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
            </View>
            <AppText variant="caption" numberOfLines={1}>
              {subtitle}
            </AppText>
          </View>
        </Touchable>
      </View>
      {!isFactory && (
        <Touchable
          label={`Options for ${name}`}
          hitSlop={0}
          onPress={() => stores.presetActions.getState().openPresetMenu(preset)}
          style={styles.iconButton}
        >
          <MenuIcon size={ICON_SIZE} color={colors.muted} />
        </Touchable>
      )}
      <Touchable
        role="checkbox"
        label={`Favourite ${name}`}
        isSelected={isFavorite}
        hitSlop={0}
        onPress={toggleFavorite}
        style={styles.iconButton}
      >
        <FavoriteIcon
          size={ICON_SIZE}
          color={isFavorite ? colors.accent : colors.muted}
          fill={isFavorite ? colors.accent : 'none'}
        />
      </Touchable>
    </View>
  );
}

export default memo(PresetCell);

const styles = StyleSheet.create({
  cell: { borderRadius: RADII.control, flexDirection: 'row' },
  main: { flex: 1 },
  loadButton: {
    flex: 1,
    paddingLeft: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  thaiName: { top: 0, fontFamily: FONTS.regular, fontSize: 14 },
  dot: { width: 7, height: 7, borderRadius: 3.5 },
  iconButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
