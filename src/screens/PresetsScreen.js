import { StyleSheet, View } from 'react-native';
import PresetBrowser from '../components/presets/PresetBrowser.js';
import PresetToolbar from '../components/presets/PresetToolbar.js';
import ScreenHeader from '../components/ScreenHeader.js';
import { useLayout } from '../hooks/useLayout.js';

export default function PresetsScreen() {
  const { gap } = useLayout();
  return (
    <View style={[styles.screen, { gap }]}>
      <ScreenHeader title="Presets" actions={<PresetToolbar />} />
      <PresetBrowser />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
