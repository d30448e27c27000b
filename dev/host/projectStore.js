import { createStore } from 'zustand/vanilla';
import { createAudioContext, fetchWasmBytes } from '../browserAudio.js';
import { getBeatPosition } from '../public/transport.js';
import { TRACKS } from './song.js';
import { loadTrack } from './trackStore.js';
import { createWorkletAudioUnit, PROCESSOR_URL } from './workletAudioUnit.js';

// Time for every track to receive the transport before its first beat.
const START_DELAY_SECONDS = 0.1;

const INITIAL_TRANSPORT = {
  tempo: 104,
  isPlaying: false,
  isLooping: true,
  anchorBeat: 0,
  anchorTimeSeconds: 0,
};

/** The simulated host's project: a transport, and tracks whose audio units run in `extension`. */
export function createProjectStore(extension) {
  const context = createAudioContext();
  const mixer = new GainNode(context, { gain: 1 / TRACKS.length });
  mixer.connect(context.destination);
  const startup = Promise.all([fetchWasmBytes(), context.audioWorklet.addModule(PROCESSOR_URL)]);

  return createStore((set, get) => {
    const getBeat = () => getBeatPosition(get().transport, context.currentTime);

    function changeTransport(changes) {
      const anchor = { anchorBeat: getBeat(), anchorTimeSeconds: context.currentTime };
      const transport = { ...get().transport, ...anchor, ...changes };
      get().trackStores.forEach((store) => store.getState().setTransport(transport));
      set({ transport });
    }

    return {
      transport: INITIAL_TRANSPORT,
      trackStores: [],
      savedProject: null,

      getBeat,
      setTempo: (tempo) => changeTransport({ tempo }),
      toggleLoop: () => changeTransport({ isLooping: !get().transport.isLooping }),
      togglePlayback: () =>
        changeTransport({
          isPlaying: !get().transport.isPlaying,
          anchorBeat: 0,
          anchorTimeSeconds: context.currentTime + START_DELAY_SECONDS,
        }),

      async saveProject() {
        const { trackStores, transport } = get();
        const tracks = await Promise.all(trackStores.map((store) => store.getState().saveTrack()));
        set({ savedProject: { tempo: transport.tempo, tracks } });
      },

      /** Replaces every audio unit with a new one, restored from the saved project if there is one. */
      async openProject() {
        const { savedProject } = get();
        const transport = {
          ...INITIAL_TRANSPORT,
          ...(savedProject && { tempo: savedProject.tempo }),
        };
        get().trackStores.forEach((store) => store.getState().dispose());
        set({ transport, trackStores: [] });

        const [wasmBytes] = await startup;
        const trackLoads = TRACKS.map((track, index) =>
          loadTrack({
            audioUnit: createWorkletAudioUnit(mixer, { wasmBytes, notes: track.notes, transport }),
            extension,
            track,
            savedTrack: savedProject?.tracks[index],
          })
        );
        set({ trackStores: await Promise.all(trackLoads) });
      },
    };
  });
}
