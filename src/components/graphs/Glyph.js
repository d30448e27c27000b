import Svg, { Path } from 'react-native-svg';
import { toSvgPath } from '../../domain/curvePath.js';

const STROKE_WIDTH = 1.6;

/** A small line drawing of `curves`. */
export default function Glyph({ curves, width, height, color }) {
  const inset = STROKE_WIDTH;
  const area = { left: inset, top: inset, width: width - 2 * inset, height: height - 2 * inset };
  return (
    <Svg width={width} height={height}>
      <Path
        d={curves.map((points) => toSvgPath(points, area)).join('')}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
