import { memo, useId } from 'react';
import { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

/** The shaded disc of a dial, as SVG elements around the origin. */
function KnobCap({ radius, outlineColor }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.knobTop} />
          <Stop offset="1" stopColor={colors.knobBottom} />
        </LinearGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} stroke={outlineColor} strokeWidth={2} />
    </>
  );
}

export default memo(KnobCap);
