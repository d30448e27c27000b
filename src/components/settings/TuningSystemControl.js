import { TUNING_SYSTEMS } from '../../constants/tunings.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import SegmentedControl from '../ui/SegmentedControl.js';

const OPTIONS = TUNING_SYSTEMS.map((system) => ({ value: system, label: system }));

export default function TuningSystemControl({ style }) {
  const system = useAppStore('performance', (state) => state.tuning.system);
  const setParameter = useAppStore('performance', (state) => state.setParameter);
  return (
    <SegmentedControl
      isStretched
      label="Tuning"
      options={OPTIONS}
      value={system}
      onChange={(value) => setParameter('tuning.system', value)}
      style={style}
    />
  );
}
