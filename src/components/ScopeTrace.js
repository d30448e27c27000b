import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { getScopePath } from '../domain/signalDisplay.js';
import { useScopeSamples } from '../hooks/useScopeSamples.js';
import { useTheme } from '../hooks/useTheme.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The live waveform and its glow, as SVG elements. They update without a React render. */
export default function ScopeTrace({ width, height }) {
  const { colors } = useTheme();
  const samples = useScopeSamples();
  const path = useDerivedValue(() => getScopePath(samples.get(), width, height));
  const glowProps = useAnimatedProps(() => ({ d: path.get() }));
  const lineProps = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <G fill="none" stroke={colors.signal} strokeLinejoin="round">
      <AnimatedPath animatedProps={glowProps} strokeWidth={7} strokeOpacity={0.14} />
      <AnimatedPath animatedProps={lineProps} strokeWidth={2} />
    </G>
  );
}
