import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';

export default function TempoReadout({ tempo }) {
  return (
    <View style={styles.readout}>
      <AppText variant="label" maxFontSizeMultiplier={1}>
        Tempo
      </AppText>
      <AppText variant="valueLarge" maxFontSizeMultiplier={1}>
        {tempo.toFixed(1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { minWidth: 46, height: CONTROL_HEIGHT, alignItems: 'center' },
});
