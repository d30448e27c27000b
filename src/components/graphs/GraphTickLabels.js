import { memo } from 'react';
import { Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

const LABEL_OFFSET = 5;
const CHARACTER_WIDTH = 6;

/** The labels of the `ticks` that fit along the bottom of a graph, as SVG elements. */
function GraphTickLabels({ ticks, width, height }) {
  const { colors } = useTheme();
  return ticks
    .map(({ x, label }) => ({ label, left: x * width + LABEL_OFFSET }))
    .filter(({ label, left }) => left + label.length * CHARACTER_WIDTH < width)
    .map(({ label, left }) => (
      <Text
        key={label}
        x={left}
        y={height - 6}
        fill={colors.muted}
        fontFamily={FONTS.mono}
        fontSize={10}
      >
        {label}
      </Text>
    ));
}

export default memo(GraphTickLabels);
