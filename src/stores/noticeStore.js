import { createStore } from 'zustand/vanilla';

const INFO_DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

function isImportant({ tone, onAction }) {
  return tone === 'error' || Boolean(onAction);
}

/** Holds the one message that the toast shows. A newer notice replaces the current one. */
export function createNoticeStore() {
  let dismissTimer;

  return createStore((set, get) => ({
    notice: null,

    showNotice({ message, tone = 'info', actionLabel, onAction }) {
      clearTimeout(dismissTimer);
      dismissTimer = setTimeout(
        get().dismissNotice,
        isImportant({ tone, onAction }) ? EXTENDED_DURATION_MS : INFO_DURATION_MS
      );
      set({ notice: { message, tone, actionLabel, onAction } });
    },

    /** For an event that the user did not cause: it never displaces an error or an offer to undo. */
    showBackgroundNotice(content) {
      if (!isImportant(get().notice ?? {})) {
        get().showNotice(content);
      }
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
