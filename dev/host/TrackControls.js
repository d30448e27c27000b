import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PARAMETERS } from '../../src/constants/parameters.js';
import { fromEngineValue, getParameter } from '../../src/domain/parameterValue.js';
import Clip from './Clip.js';
import { LANE_PATHS } from './song.js';

function describeParameterEvent({ address, value, type }) {
  const parameter = PARAMETERS.find((candidate) => candidate.address === address);
  return `${parameter.name} ${fromEngineValue(parameter, value)} (${type})`;
}

export default function TrackControls({ store, getBeat }) {
  const track = useStore(
    store,
    useShallow((state) => state)
  );
  const { lanePath, lastParameterEvent, presetNumber } = track;

  return (
    <div className="host-strip host-controls">
      <h2>
        {track.name}
        <button aria-pressed={track.isEditorVisible} onClick={track.toggleEditor}>
          Show editor
        </button>
      </h2>
      <Clip notes={track.notes} hasLane={Boolean(lanePath)} getBeat={getBeat} />
      <label>
        Preset
        <select
          aria-label="Host preset"
          value={presetNumber}
          onChange={(event) => track.selectPreset(Number(event.target.value))}
        >
          {presetNumber < 0 && <option value={presetNumber}>{track.presetTitle}</option>}
          {track.menuTitles.map((title, number) => (
            <option key={title} value={number}>
              {title}
            </option>
          ))}
        </select>
      </label>
      <label>
        Automation
        <select
          aria-label="Automation"
          value={lanePath}
          onChange={(event) => track.setLanePath(event.target.value)}
        >
          <option value="">Off</option>
          {LANE_PATHS.map((path) => (
            <option key={path} value={path}>
              {getParameter(path).name}
            </option>
          ))}
        </select>
      </label>
      <label>
        Last event from the plug-in
        <output>{lastParameterEvent ? describeParameterEvent(lastParameterEvent) : 'None'}</output>
      </label>
    </div>
  );
}
