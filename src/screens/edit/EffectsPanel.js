import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import EffectSection from '../../components/edit/EffectSection.js';
import SectionGroup from '../../components/edit/SectionGroup.js';
import AppText from '../../components/ui/AppText.js';
import SegmentedControl from '../../components/ui/SegmentedControl.js';
import { usePanelLayout } from '../../hooks/usePanelLayout.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';

export default function EffectsPanel() {
  const { sectionDirection, hasRoomForTwoRows } = usePanelLayout();
  const types = useAudiblePatch(useShallow((patch) => patch.fx.map(({ type }) => type)));
  const [selectedIndex, setSelectedIndex] = useState(0);

  if (sectionDirection) {
    return (
      <SectionGroup>
        {types.map((_, slotIndex) => (
          <EffectSection
            key={slotIndex}
            slotIndex={slotIndex}
            leading={
              <AppText variant="label" style={styles.slotName}>{`Slot ${slotIndex + 1}`}</AppText>
            }
          />
        ))}
      </SectionGroup>
    );
  }

  const options = types.map((type, slotIndex) => {
    const slotNumber = String(slotIndex + 1);
    const effectName = type === 'None' ? 'Empty' : type;
    return {
      value: slotIndex,
      label: hasRoomForTwoRows ? `${slotNumber} · ${effectName}` : slotNumber,
      accessibilityLabel: `Slot ${slotNumber}`,
    };
  });
  const slotTabs = (
    <SegmentedControl
      role="tab"
      label="Effect slots"
      options={options}
      value={selectedIndex}
      onChange={setSelectedIndex}
      isStretched={hasRoomForTwoRows}
    />
  );

  return (
    <EffectSection
      slotIndex={selectedIndex}
      header={hasRoomForTwoRows && slotTabs}
      leading={!hasRoomForTwoRows && slotTabs}
    />
  );
}

const styles = StyleSheet.create({
  slotName: { paddingLeft: 2, paddingRight: 6 },
});
