import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';

/** Undo, Redo and Save. */
export default function HistoryActions() {
  const { patch, presetActions } = useStores();
  const canUndo = useAppStore('patch', (state) => state.canUndo);
  const canRedo = useAppStore('patch', (state) => state.canRedo);
  const { undo, redo, endCompare } = patch.getState();

  function handleSave() {
    endCompare();
    presetActions.getState().openSaveDialog();
  }

  return (
    <View style={styles.actions}>
      <IconButton icon={Undo2} label="Undo" tone="text" isDisabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo2} label="Redo" tone="text" isDisabled={!canRedo} onPress={redo} />
      <Button label="Save" variant="primary" onPress={handleSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  save: { marginLeft: SPACING.xs, paddingHorizontal: 10 },
});
