import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { SPACING, withOpacity } from '../../constants/theme.js';
import { formatCount } from '../../domain/formatCount.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';

function getMessage({ isReadable, hasUnstoredChanges, invalidPresetCount }) {
  if (hasUnstoredChanges) {
    return 'Your latest changes aren’t stored on this device. Free some space, or use Export all.';
  }
  if (!isReadable) {
    return 'Your saved sounds couldn’t be read. Nothing has been erased.';
  }
  if (invalidPresetCount > 0) {
    const sounds = formatCount(invalidPresetCount, 'saved sound');
    return `This version of Siang can’t open ${sounds}. Nothing has been erased.`;
  }
  return null;
}

/** Stays above the list for as long as the library has a storage problem. */
export default function LibraryBanner() {
  const { colors } = useTheme();
  const { retryStorage } = useStores().library.getState();
  const message = useAppStore('library', getMessage);
  const canRetry = useAppStore('library', (state) => state.hasUnstoredChanges || !state.isReadable);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.banner, { backgroundColor: withOpacity(colors.danger, 0.12) }]}>
      <TriangleAlert size={18} color={colors.danger} />
      <AppText variant="caption" tone="text" style={styles.message}>
        {message}
      </AppText>
      {canRetry && <Button label="Retry" variant="primary" onPress={retryStorage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  message: { flex: 1 },
});
