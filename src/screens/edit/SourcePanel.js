import { useState } from 'react';
import EditSection from '../../components/edit/EditSection.js';
import ModelPicker from '../../components/edit/ModelPicker.js';
import ModelScope from '../../components/edit/ModelScope.js';
import SelectorRow from '../../components/edit/SelectorRow.js';
import SourceOverview from '../../components/edit/SourceOverview.js';
import SegmentedControl from '../../components/ui/SegmentedControl.js';
import { MODEL_KNOB_PATHS, TONE_KNOB_PATHS, VOICE_KNOB_PATHS } from '../../domain/editControls.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';

const PAGES = { Tone: [...MODEL_KNOB_PATHS, ...TONE_KNOB_PATHS], Voice: VOICE_KNOB_PATHS };
const PAGE_OPTIONS = Object.keys(PAGES).map((name) => ({ value: name, label: name }));

// A lower section has room for the waveform and only one of the pages.
const ALL_PAGES_MIN_HEIGHT = 300;

export default function SourcePanel() {
  const { size, sectionDirection, arrangement } = usePanelLayout();
  const [pageName, setPageName] = useState('Tone');

  if (sectionDirection) {
    return <SourceOverview />;
  }

  const hasAllPages = arrangement === 'stacked' && size.height >= ALL_PAGES_MIN_HEIGHT;
  const selector = (
    <SelectorRow>
      <ModelPicker />
      {!hasAllPages && (
        <SegmentedControl
          role="tab"
          label="Source controls"
          options={PAGE_OPTIONS}
          value={pageName}
          onChange={setPageName}
        />
      )}
    </SelectorRow>
  );

  return (
    <EditSection
      selector={selector}
      graph={<ModelScope />}
      paths={hasAllPages ? Object.values(PAGES).flat() : PAGES[pageName]}
      tone="accent"
    />
  );
}
