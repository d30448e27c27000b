import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** Lays out buttons, given directly or in one fragment, as equal columns. */
export default function SheetFooter({ children, style }) {
  const buttons = children.type === Fragment ? children.props.children : children;
  return (
    <View style={[styles.footer, style]}>
      {Children.toArray(buttons).map((button) => (
        <View key={button.key} style={styles.column}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  column: { flex: 1 },
});
