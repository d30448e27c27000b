import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';
import Card from '../ui/Card.js';
import KnobRows from './KnobRows.js';

/**
 * Arranges a `selector`, a `graph` and the knobs of `paths` to fit the section's size.
 * `secondSelector` needs a 'stacked' or 'tall' arrangement. `placeholder` replaces the knobs.
 */
export default function EditSection({
  selector,
  secondSelector,
  graph,
  placeholder,
  ...knobProps
}) {
  const { arrangement, cardWidth, knobLayout } = usePanelLayout();
  const { gap, isShort } = useLayout();
  const knobs = placeholder ?? <KnobRows {...knobProps} {...knobLayout} />;
  const spacing = isShort ? SPACING.sm : SPACING.md;

  if (arrangement === 'stacked') {
    return (
      <Card style={[styles.section, { padding: spacing, gap: spacing - 2 }]}>
        {selector}
        {graph}
        {secondSelector}
        <View style={{ marginHorizontal: SPACING.xs - spacing }}>{knobs}</View>
      </Card>
    );
  }

  return (
    <View style={[styles.section, styles.row, { gap }]}>
      <View style={styles.graphColumn}>
        {arrangement === 'short' && selector}
        {graph}
      </View>
      <Card style={[styles.card, arrangement === 'tall' && styles.tallCard, { width: cardWidth }]}>
        {arrangement !== 'short' && selector}
        {knobs}
        {secondSelector}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  row: { flexDirection: 'row' },
  graphColumn: { flex: 1, gap: 6 },
  card: { padding: SPACING.sm, paddingBottom: 2 },
  tallCard: { padding: SPACING.md, paddingBottom: SPACING.md },
});
