import { createStore } from 'zustand/vanilla';

const INFO_DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

/** Holds the one message that the toast shows. A newer notice replaces the current one. */
export function createNoticeStore() {
  let dismissTimer;

  return createStore((set, get) => ({
    notice: null,

    showNotice({ message, tone = 'info', actionLabel, onAction }) {
      const needsMoreTime = tone === 'error' || Boolean(onAction);
      clearTimeout(dismissTimer);
      dismissTimer = setTimeout(
        get().dismissNotice,
        needsMoreTime ? EXTENDED_DURATION_MS : INFO_DURATION_MS
      );
      set({ notice: { message, tone, actionLabel, onAction } });
    },

    dismissNotice() {
      clearTimeout(dismissTimer);
      set({ notice: null });
    },

    dispose() {
      clearTimeout(dismissTimer);
    },
  }));
}
