import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';

const BADGE_HEIGHT = 18;

/** Outlines the panel of `height` during Compare, to say that it shows the saved sound. */
export default function CompareBadge({ height }) {
  const { colors } = useTheme();
  const isComparing = useAppStore('patch', (state) => state.isComparing);
  if (!isComparing) {
    return null;
  }
  return (
    <View style={[styles.outline, { height, borderColor: colors.accent }]}>
      <View role="status" style={[styles.badge, { backgroundColor: colors.accent }]}>
        <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1}>
          Saved sound · your edit is kept
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  badge: {
    height: BADGE_HEIGHT,
    marginTop: -BADGE_HEIGHT / 2 - 1,
    paddingHorizontal: SPACING.md,
    borderRadius: BADGE_HEIGHT / 2,
    justifyContent: 'center',
  },
});
