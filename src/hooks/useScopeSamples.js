import { useCallback, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getScopeGain, SILENCE_PEAK } from '../domain/signalDisplay.js';
import { useDisplayFrames } from './useDisplayFrames.js';
import { useServices } from './useServices.js';

const NO_SAMPLES = new Float32Array(0);

/** Returns a shared value with the engine's waveform, scaled for display; empty while silent. */
export function useScopeSamples() {
  const { engine } = useServices();
  const samples = useSharedValue(NO_SAMPLES);
  // Null while silent, so that nothing is sent to the UI thread until there is sound again.
  const gainRef = useRef(null);

  const drawFrame = useCallback(() => {
    const scope = engine.getScope();
    const peak = scope.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
    const isAudible = peak >= SILENCE_PEAK;
    if (isAudible) {
      const gain = getScopeGain(gainRef.current ?? Infinity, peak);
      gainRef.current = gain;
      samples.set(scope.map((sample) => sample * gain));
    } else if (gainRef.current !== null) {
      gainRef.current = null;
      samples.set(NO_SAMPLES);
    }
    return isAudible;
  }, [engine, samples]);

  useDisplayFrames(drawFrame);
  return samples;
}
