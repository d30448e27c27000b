import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS, KEY_COLORS } from '../../constants/theme.js';
import { isBlackKey } from '../../domain/keyboardRange.js';
import { getNoteName } from '../../domain/noteNames.js';
import { useAppStore } from '../../hooks/useAppStore.js';

const WHITE_KEY_GAP = 2;
const GRADIENT_LOCATIONS = [0, 0.3, 1];
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Draws one key and subscribes to its own light only. `onActivate` serves screen readers. */
function PianoKey({ note, left, width, height, hasLabel, onActivate }) {
  const isLit = useAppStore(
    'keyboard',
    ({ pressedNotes, engineNotes }) => pressedNotes.has(note) || engineNotes.has(note)
  );
  const isBlack = isBlackKey(note);
  const inset = isBlack ? 0 : WHITE_KEY_GAP / 2;
  const [idleColors, litColors] = isBlack
    ? [KEY_COLORS.black, KEY_COLORS.litBlack]
    : [KEY_COLORS.white, KEY_COLORS.litWhite];

  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={getNoteName(note)}
      aria-selected={isLit}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(note)}
      onAccessibilityTap={() => onActivate(note)}
      style={[
        styles.key,
        { left: left + inset, width: width - 2 * inset, height: height - inset },
        isBlack && [styles.blackKey, isLit && styles.litBlackKey],
      ]}
    >
      <LinearGradient
        colors={isLit ? litColors : idleColors}
        locations={GRADIENT_LOCATIONS}
        style={[styles.face, isBlack && styles.blackFace]}
      />
      {hasLabel && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
          {getNoteName(note)}
        </Text>
      )}
    </View>
  );
}

export default memo(PianoKey);

const styles = StyleSheet.create({
  key: { position: 'absolute', top: 0 },
  face: { flex: 1, borderBottomLeftRadius: 6, borderBottomRightRadius: 6 },
  blackKey: {
    paddingHorizontal: 1.5,
    paddingBottom: 7,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: KEY_COLORS.blackFront,
    boxShadow: '0 2px 3px rgba(0, 0, 0, 0.4)',
  },
  // The front edge shortens as the key goes down.
  litBlackKey: { paddingBottom: 3, backgroundColor: KEY_COLORS.litBlackFront },
  blackFace: { borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 5,
    fontFamily: FONTS.mono,
    fontSize: 10,
    textAlign: 'center',
    color: KEY_COLORS.label,
  },
});
