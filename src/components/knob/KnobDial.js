import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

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
  const gradientId = useId();
  const pointerStart = getPoint(position, 14);
  const pointerEnd = getPoint(position, 26);
  const origin = getPoint(originPosition, ARC_RADIUS);

  return (
    <Svg width={size} height={size} viewBox={`-50 -50 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.knobTop} />
          <Stop offset="1" stopColor={colors.knobBottom} />
        </LinearGradient>
      </Defs>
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
      <Circle
        r={CAP_RADIUS}
        fill={`url(#${gradientId})`}
        stroke={isActive ? color : colors.border}
        strokeWidth={2}
      />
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
