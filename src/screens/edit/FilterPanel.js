import EditSection from '../../components/edit/EditSection.js';
import ParameterSegments from '../../components/edit/ParameterSegments.js';
import FilterGraph from '../../components/graphs/FilterGraph.js';
import { FILTER_TYPES } from '../../constants/parameters.js';
import { getFilterKnobPaths } from '../../domain/editControls.js';
import { FILTER_TYPE_LABELS } from '../../domain/graphs/filterGraph.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';
import { useParameterValue } from '../../hooks/useParameter.js';

const FULL_LABELS_MIN_WIDTH = 350;

export default function FilterPanel() {
  const { arrangement, cardWidth } = usePanelLayout();
  const filterType = useParameterValue('filterType');
  const hasFullLabels = arrangement !== 'short' && cardWidth >= FULL_LABELS_MIN_WIDTH;
  const options = FILTER_TYPES.map((type) => ({
    value: type,
    label: hasFullLabels ? FILTER_TYPE_LABELS[type] : type,
    accessibilityLabel: FILTER_TYPE_LABELS[type],
  }));

  return (
    <EditSection
      selector={<ParameterSegments path="filterType" options={options} />}
      graph={<FilterGraph />}
      paths={getFilterKnobPaths(filterType)}
      tone="signal"
    />
  );
}
