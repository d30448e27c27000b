import { selectionAsync } from 'expo-haptics';

export function createHaptics() {
  return {
    playTick() {
      // A device without a vibration motor rejects the call, and the control works without it.
      selectionAsync().catch(() => {});
    },
  };
}
