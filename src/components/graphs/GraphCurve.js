import { Path } from 'react-native-svg';
import { toSvgPath } from '../../domain/curvePath.js';

const STROKES = {
  primary: { strokeWidth: 2 },
  secondary: { strokeWidth: 1.5, strokeOpacity: 0.55 },
  reference: { strokeWidth: 1.25, strokeOpacity: 0.55, strokeDasharray: '3 4' },
};
const THIN_STROKE = { strokeWidth: 1.25 };

export default function GraphCurve({ curve: { points, style, fillY }, area, color, isThin }) {
  const linePath = toSvgPath(points, area);
  const getFillPath = () => {
    const corners = [points.at(-1), points[0]].map(({ x }) => ({ x, y: fillY }));
    return `${linePath}L${toSvgPath(corners, area).slice(1)}Z`;
  };

  return (
    <>
      {fillY !== undefined && (
        <Path d={getFillPath()} fill={color} fillOpacity={style === 'primary' ? 0.15 : 0.08} />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
        {...STROKES[style]}
        {...(isThin && THIN_STROKE)}
      />
    </>
  );
}
