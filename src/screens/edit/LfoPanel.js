import { StyleSheet, View } from 'react-native';
import EditSection from '../../components/edit/EditSection.js';
import ParameterSegments from '../../components/edit/ParameterSegments.js';
import Glyph from '../../components/graphs/Glyph.js';
import LfoGraph from '../../components/graphs/LfoGraph.js';
import AppText from '../../components/ui/AppText.js';
import { LFO_SHAPES, LFO_TARGETS } from '../../constants/parameters.js';
import { getLfoGlyph } from '../../domain/graphs/glyphs.js';
import { getKnobParameter } from '../../domain/knob.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';
import { useParameterValue } from '../../hooks/useParameter.js';

const SHAPE_OPTIONS = LFO_SHAPES.map((shape) => {
  const curves = getLfoGlyph(shape);
  return {
    value: shape,
    accessibilityLabel: shape,
    icon: ({ color }) => <Glyph curves={curves} width={28} height={16} color={color} />,
  };
});

export default function LfoPanel() {
  const { hasRoomForTwoRows } = usePanelLayout();
  const isSynced = useParameterValue('lfoSync');
  const { stepNames } = getKnobParameter('lfoTarget', useParameterValue('model'));
  const targetOptions = LFO_TARGETS.map((value, index) => ({ value, label: stepNames[index] }));
  const paths = ['lfoSync', isSynced ? 'lfoDivision' : 'lfoRateHz', 'lfoDepth'];
  const targetSelector = (
    <View style={styles.target}>
      <AppText variant="label">Target</AppText>
      <ParameterSegments path="lfoTarget" options={targetOptions} />
    </View>
  );

  return (
    <EditSection
      selector={<ParameterSegments path="lfoShape" options={SHAPE_OPTIONS} />}
      secondSelector={hasRoomForTwoRows && targetSelector}
      graph={<LfoGraph />}
      paths={hasRoomForTwoRows ? paths : [...paths, 'lfoTarget']}
      togglePath="lfoSync"
      tone="modulation"
    />
  );
}

const styles = StyleSheet.create({
  target: { gap: 2 },
});
