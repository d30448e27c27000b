import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { MODEL_KNOB_PATHS, TONE_KNOB_PATHS, VOICE_KNOB_PATHS } from '../../domain/editControls.js';
import { getKnobParameter } from '../../domain/knob.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import KnobRows from './KnobRows.js';
import ModelGrid from './ModelGrid.js';
import ModelScope from './ModelScope.js';

const SHARED_KNOB_PATHS = [...TONE_KNOB_PATHS, ...VOICE_KNOB_PATHS];
const FULL_SIZE_MIN_WIDTH = 1040;

/** The Source panel on a large screen, where every model and every knob is visible at once. */
export default function SourceOverview() {
  const { gap } = useLayout();
  const { size, sectionDirection } = usePanelLayout();
  const modelName = useParameterValue('model');
  const labelsByPath = Object.fromEntries(
    MODEL_KNOB_PATHS.map((path) => [path, getKnobParameter(path, modelName).name])
  );
  const isRow = sectionDirection === 'row';
  const isNarrow = isRow && size.width < FULL_SIZE_MIN_WIDTH;

  return (
    <View style={[styles.fill, { flexDirection: sectionDirection, gap }]}>
      <Card style={[styles.card, isRow && styles.sideModelCard]}>
        <AppText variant="label">Model</AppText>
        <ModelGrid columnCount={isRow ? 3 : 6} isStacked={!isRow} />
      </Card>
      <View style={[styles.fill, { gap }]}>
        <Card style={[styles.card, styles.scopeCard]}>
          <ModelScope />
          <View style={styles.modelKnobs}>
            <KnobRows
              paths={MODEL_KNOB_PATHS}
              labelsByPath={labelsByPath}
              tone="accent"
              knobsPerRow={2}
              dialSize={92}
            />
          </View>
        </Card>
        <Card style={styles.sharedKnobCard}>
          <KnobRows
            paths={SHARED_KNOB_PATHS}
            tone="accent"
            knobsPerRow={SHARED_KNOB_PATHS.length}
            dialSize={isNarrow ? 48 : 58}
            isNarrow={isNarrow}
          />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { padding: SPACING.md, gap: SPACING.sm },
  sideModelCard: { width: '41%', minWidth: 436 },
  scopeCard: { flex: 1, flexDirection: 'row' },
  modelKnobs: { width: 264 },
  sharedKnobCard: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
});
