import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Sheet from '../ui/Sheet.js';
import Touchable from '../ui/Touchable.js';

export default function PresetMenuSheet({ preset }) {
  const { colors } = useTheme();
  const actions = useStores().presetActions.getState();
  const items = [
    { label: 'Rename', icon: Pencil, tone: 'text', action: actions.openRenameDialog },
    { label: 'Duplicate', icon: Copy, tone: 'text', action: actions.duplicatePreset },
    { label: 'Export', icon: Share, tone: 'text', action: actions.exportPreset },
    { label: 'Delete', icon: Trash, tone: 'danger', action: actions.deletePreset },
  ];
  return (
    <Sheet title={preset.name} onClose={actions.closeDialog}>
      <View style={styles.items}>
        {items.map(({ label, icon: Icon, tone, action }) => (
          <View key={label} style={styles.column}>
            <Touchable
              label={label}
              hitSlop={0}
              onPress={() => action(preset)}
              style={[styles.item, { backgroundColor: colors.raised }]}
            >
              <Icon size={22} color={colors[tone]} />
              <AppText variant="button" tone={tone} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  item: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
