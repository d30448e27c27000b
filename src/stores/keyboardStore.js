import { createStore } from 'zustand/vanilla';
import { COMPUTER_KEYBOARD_SOURCE_ID, TOUCH_SOURCE_ID } from '../constants/noteSources.js';
import { clampLowNote, getShiftedAnchorNote } from '../domain/keyboardRange.js';
import { INIT_PATCH } from '../domain/patch.js';
import { createNoteInputSlice } from './noteInputSlice.js';

/**
 * The on-screen keyboard's range and what is played on it. The state can be passed to the functions
 * of `keyboardRange.js`. `lowNote` is the value that a saved preset stores.
 */
export function createKeyboardStore({ engine, computerKeyboard }, { settings, patch }) {
  let unsubscribers = [];

  return createStore((set, get) => {
    function setAnchorNote(anchorNote) {
      set({ anchorNote, lowNote: clampLowNote(anchorNote) });
    }

    function followPatch(state, previousState) {
      const { keyboardLowNote } = state.patch;
      if (
        state.loadCount !== previousState.loadCount ||
        keyboardLowNote !== previousState.patch.keyboardLowNote
      ) {
        setAnchorNote(keyboardLowNote);
      }
    }

    function followSettings(state, previousState) {
      if (state.keyboardSize !== previousState.keyboardSize) {
        set({ size: state.keyboardSize });
      }
    }

    function followEngine({ heldNotes }) {
      if (heldNotes) {
        set({ engineNotes: new Set(heldNotes) });
      }
    }

    return {
      ...createNoteInputSlice(engine, set, get),
      size: settings.getState().keyboardSize,
      anchorNote: INIT_PATCH.keyboardLowNote,
      lowNote: INIT_PATCH.keyboardLowNote,
      /** How many white keys fit on screen with 88 keys; the mounted keyboard reports it. */
      whiteKeyCapacity: 22,
      /** A host has a keyboard of its own, so the plug-in's can be hidden. */
      areKeysVisible: true,

      initialize() {
        set({ size: settings.getState().keyboardSize });
        setAnchorNote(patch.getState().patch.keyboardLowNote);
        unsubscribers = [
          patch.subscribe(followPatch),
          settings.subscribe(followSettings),
          engine.subscribe(followEngine),
          computerKeyboard.subscribe(get().handleComputerKey),
        ];
      },

      setAnchorNote,
      toggleKeysVisibility: () => set({ areKeysVisible: !get().areKeysVisible }),
      setSize: (size) => set({ size }),
      setWhiteKeyCapacity: (whiteKeyCapacity) => set({ whiteKeyCapacity }),
      shiftOctave: (direction) => setAnchorNote(getShiftedAnchorNote(get(), direction)),

      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        [TOUCH_SOURCE_ID, COMPUTER_KEYBOARD_SOURCE_ID].forEach(get().endSourcePresses);
      },
    };
  });
}
