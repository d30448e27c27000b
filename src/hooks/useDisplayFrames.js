import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from './useAppStore.js';

const IDLE_INTERVAL_MS = 50;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/**
 * Calls `drawFrame` on every display frame while it returns true, and 20 times a second while it
 * returns false. It is not called while the screen or the plug-in's editor is hidden, or while the
 * app is in the background.
 */
export function useDisplayFrames(drawFrame) {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToAppState, isInForeground);
  const isEditorHidden = useAppStore('host', (state) => state.isEditorHidden);

  useEffect(() => {
    if (!isFocused || !isForeground || isEditorHidden) {
      return undefined;
    }
    let frameRequest;
    let idleTimer;
    function runFrame() {
      if (drawFrame()) {
        frameRequest = requestAnimationFrame(runFrame);
      } else {
        idleTimer = setTimeout(runFrame, IDLE_INTERVAL_MS);
      }
    }
    runFrame();
    return () => {
      cancelAnimationFrame(frameRequest);
      clearTimeout(idleTimer);
    };
  }, [drawFrame, isFocused, isForeground, isEditorHidden]);
}
