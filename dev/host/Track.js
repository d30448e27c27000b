import { useStore } from 'zustand';
import ScaledEditor from '../../audio-unit/ScaledEditor.js';
import TrackControls from './TrackControls.js';

/** A hidden editor stays mounted at its size, as a host keeps its view. */
export default function Track({ store, editorSize, getBeat }) {
  const name = useStore(store, (state) => state.name);
  const services = useStore(store, (state) => state.editorServices);
  const isEditorVisible = useStore(store, (state) => state.isEditorVisible);

  return (
    <section className="host-track" aria-label={name}>
      <TrackControls store={store} getBeat={getBeat} />
      <div
        className="host-editor"
        inert={!isEditorVisible}
        style={{ ...editorSize, opacity: isEditorVisible ? 1 : 0 }}
      >
        <ScaledEditor services={services} />
      </div>
    </section>
  );
}
