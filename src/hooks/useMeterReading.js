import { useCallback, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { getMeterFraction } from '../domain/signalDisplay.js';
import { useDisplayFrames } from './useDisplayFrames.js';
import { useServices } from './useServices.js';

const SILENT_READING = { left: 0, right: 0, isClipping: false, voiceCount: 0 };

/** Returns a shared value with the engine's meter; `left` and `right` are bar fractions. */
export function useMeterReading() {
  const { engine } = useServices();
  const sharedReading = useSharedValue(SILENT_READING);
  const latestReadingRef = useRef(SILENT_READING);

  const drawFrame = useCallback(() => {
    const meter = engine.getMeter();
    const reading = {
      ...meter,
      left: getMeterFraction(meter.left),
      right: getMeterFraction(meter.right),
    };
    if (!shallow(reading, latestReadingRef.current)) {
      latestReadingRef.current = reading;
      sharedReading.set(reading);
    }
    return !shallow(reading, SILENT_READING);
  }, [engine, sharedReading]);

  useDisplayFrames(drawFrame);
  return sharedReading;
}
