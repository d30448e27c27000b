import Save from 'lucide-react-native/icons/save';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { formatCount } from '../../domain/formatCount.js';
import { EMPTY_USER_GROUP_TEXT, FAVORITES_CATEGORY } from '../../domain/presetBrowser.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import EmptyState from '../ui/EmptyState.js';

/** `totalMatchCount` is the number of presets in all categories that match `query`. */
export default function PresetListEmptyState({
  category,
  query,
  totalMatchCount,
  onShowAll,
  onClearSearch,
}) {
  const { isWide, isTablet } = useLayout();
  const { openSaveDialog } = useStores().presetActions.getState();

  function getContent() {
    if (totalMatchCount === 0) {
      return {
        icon: SearchX,
        title: `No sounds match “${query}”`,
        message: 'Try a name, a group or a model, such as “bass” or “bowed”.',
        actionLabel: 'Show all sounds',
        onAction: onClearSearch,
      };
    }
    if (query) {
      return {
        icon: SearchX,
        title: `Nothing in ${category} matches “${query}”`,
        actionLabel: `Show ${formatCount(totalMatchCount, 'sound')} in other groups`,
        onAction: onShowAll,
      };
    }
    if (category === FAVORITES_CATEGORY) {
      return {
        icon: Star,
        title: 'No favourites yet',
        message: 'Tap the star beside a sound to keep it here.',
      };
    }
    return {
      icon: Save,
      title: EMPTY_USER_GROUP_TEXT,
      message: 'Sounds that you save or import appear here.',
      actionLabel: 'Save current sound',
      onAction: openSaveDialog,
    };
  }

  const { icon, ...content } = getContent();
  const hasRoomForIcon = isTablet || !isWide;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon={hasRoomForIcon ? icon : undefined} {...content} style={styles.emptyState} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  emptyState: { paddingVertical: SPACING.xs },
});
