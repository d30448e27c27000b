import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';
import KnobCap from './KnobCap.js';

// The dial is drawn in a square of this size around the origin, then scaled.
const VIEW_SIZE = 100;
const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_RADIUS = 45;
const ARC_WIDTH = 6.5;
const CAP_RADIUS = 33;

/** Returns the point at `position` (0..1) along the sweep, `radius` from the centre. */
function getPoint(position, radius) {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function getArcPath(firstPosition, secondPosition) {
  const start = getPoint(Math.min(firstPosition, secondPosition), ARC_RADIUS);
  const end = getPoint(Math.max(firstPosition, secondPosition), ARC_RADIUS);
  const isLargeArc = Math.abs(secondPosition - firstPosition) * SWEEP_RADIANS > Math.PI;
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${Number(isLargeArc)} 1 ${end.x} ${end.y}`;
}

const TRACK_PATH = getArcPath(0, 1);

/** The face of a knob. The arc runs from `originPosition` to `position`, both in 0..1. */
export default function KnobDial({ size, color, position, originPosition, isActive, isDimmed }) {
  const { colors } = useTheme();
  const pointerStart = getPoint(position, 14);
  const pointerEnd = getPoint(position, 26);
  const origin = getPoint(originPosition, ARC_RADIUS);

  return (
    <Svg width={size} height={size} viewBox={`-50 -50 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      {isActive && <Circle r={ARC_RADIUS} fill={color} opacity={0.22} />}
      <Path
        d={TRACK_PATH}
        fill="none"
        stroke={colors.border}
        strokeWidth={ARC_WIDTH}
        strokeLinecap="round"
      />
      <Circle
        cx={origin.x}
        cy={origin.y}
        r={ARC_WIDTH / 2}
        fill={isDimmed ? colors.muted : color}
      />
      <Path
        d={getArcPath(originPosition, position)}
        fill="none"
        stroke={isDimmed ? colors.muted : color}
        strokeWidth={isActive ? ARC_WIDTH + 2.5 : ARC_WIDTH}
        strokeLinecap="round"
      />
      <KnobCap radius={CAP_RADIUS} outlineColor={isActive ? color : colors.border} />
      <Line
        x1={pointerStart.x}
        y1={pointerStart.y}
        x2={pointerEnd.x}
        y2={pointerEnd.y}
        stroke={isActive ? color : colors.text}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
