import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/theme.js';

export default function SelectorRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
