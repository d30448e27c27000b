import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function createKeepAwake() {
  return {
    setEnabled(isEnabled) {
      const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
      // The system refuses while the app has no visible window; the display then sleeps as usual.
      request.catch(() => {});
    },
  };
}
