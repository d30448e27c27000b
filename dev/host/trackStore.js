import { createStore } from 'zustand/vanilla';
import { connectEditor } from './connectEditor.js';
import { createLane } from './song.js';

const POLL_INTERVAL_MS = 1000 / 30;

/**
 * Resolves to the store of a track whose new `audioUnit` has been given `savedTrack`, if any.
 * As in a real host, the editor opens after the state is restored.
 */
export async function loadTrack({ audioUnit, extension, track, savedTrack }) {
  const unsubscribeFromMenu = extension.subscribeToMenu(audioUnit.setMenu);
  if (savedTrack) {
    audioUnit.setState(savedTrack.stateText);
  }
  const firstReport = await audioUnit.requestReport();
  const editor = connectEditor(audioUnit, extension);

  const store = createStore((set, get) => {
    async function pollAudioUnit() {
      const report = await audioUnit.requestReport();
      set({
        menuTitles: report.menuTitles ?? get().menuTitles,
        presetNumber: report.currentPreset.number,
        presetTitle: report.currentPreset.title,
        lastParameterEvent: report.parameterEvents.at(-1) ?? get().lastParameterEvent,
      });
      return report;
    }

    const pollTimer = setInterval(pollAudioUnit, POLL_INTERVAL_MS);

    return {
      ...track,
      editorServices: editor.services,
      menuTitles: firstReport.menuTitles,
      presetNumber: firstReport.currentPreset.number,
      presetTitle: firstReport.currentPreset.title,
      lastParameterEvent: null,
      lanePath: '',
      isEditorVisible: true,

      setTransport: audioUnit.setTransport,
      selectPreset: (number) => audioUnit.selectPreset(number, get().menuTitles[number]),

      /** An empty `lanePath` turns automation off. */
      setLanePath(lanePath) {
        audioUnit.setLane(lanePath ? createLane(lanePath) : null);
        set({ lanePath });
      },

      toggleEditor() {
        set({ isEditorVisible: !get().isEditorVisible });
        editor.setVisible(get().isEditorVisible);
      },

      async saveTrack() {
        const { stateText } = await pollAudioUnit();
        return { stateText, lanePath: get().lanePath };
      },

      dispose() {
        clearInterval(pollTimer);
        unsubscribeFromMenu();
        audioUnit.dispose();
      },
    };
  });

  store.getState().setLanePath(savedTrack?.lanePath ?? '');
  return store;
}
