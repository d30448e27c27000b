import { useState } from 'react';
import EnvelopeSection from '../../components/edit/EnvelopeSection.js';
import SectionGroup from '../../components/edit/SectionGroup.js';
import SegmentedControl from '../../components/ui/SegmentedControl.js';
import { ENVELOPES } from '../../domain/graphs/envelopeGraph.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';

const OPTIONS = ENVELOPES.map(({ label }, index) => ({
  value: index,
  label,
  accessibilityLabel: `${label} envelope`,
}));

export default function EnvelopesPanel() {
  const { sectionDirection } = usePanelLayout();
  const [selectedIndex, setSelectedIndex] = useState(0);

  if (sectionDirection) {
    return (
      <SectionGroup>
        {ENVELOPES.map((envelope) => (
          <EnvelopeSection key={envelope.path} envelope={envelope} />
        ))}
      </SectionGroup>
    );
  }

  const selector = (
    <SegmentedControl
      role="tab"
      label="Envelopes"
      options={OPTIONS}
      value={selectedIndex}
      onChange={setSelectedIndex}
      isStretched
    />
  );
  return <EnvelopeSection envelope={ENVELOPES[selectedIndex]} selector={selector} />;
}
