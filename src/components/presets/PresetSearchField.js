import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { formatCount } from '../../domain/formatCount.js';
import { getProgramPresets } from '../../domain/presetLibrary.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import IconButton from '../ui/IconButton.js';
import TextField from '../ui/TextField.js';

export default function PresetSearchField({ text, onChangeText, style }) {
  const userPresets = useAppStore('library', (state) => state.userPresets);
  return (
    <TextField
      label="Search sounds"
      isLabelHidden
      icon={Search}
      placeholder={`Search ${formatCount(getProgramPresets(userPresets).length, 'sound')}`}
      value={text}
      onChangeText={onChangeText}
      autoCapitalize="none"
      returnKeyType="search"
      style={style}
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label="Clear search"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.sm },
});
