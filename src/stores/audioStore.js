import { createStore } from 'zustand/vanilla';

/** `status` is `starting`, `running`, `interrupted` or `failed`. */
export function createAudioStore({ audioOutput }) {
  let unsubscribe;

  return createStore((set, get) => ({
    status: 'starting',

    initialize() {
      unsubscribe = audioOutput.subscribe(({ status }) => set({ status }));
      // Not awaited: the first frame does not depend on the audio device.
      get().startAudio();
    },

    async startAudio() {
      set({ status: 'starting' });
      try {
        await audioOutput.start();
        // An event that arrived meanwhile is newer than this result.
        if (get().status === 'starting') {
          set({ status: 'running' });
        }
      } catch {
        set({ status: 'failed' });
      }
    },

    handleForeground() {
      // iOS does not always report the end of an interruption.
      if (['interrupted', 'failed'].includes(get().status)) {
        get().startAudio();
      }
    },

    dispose() {
      unsubscribe();
    },
  }));
}
