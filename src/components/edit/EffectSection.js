import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EFFECTS_BY_TYPE } from '../../constants/effects.js';
import { SPACING } from '../../constants/theme.js';
import { getEffectControlPaths } from '../../domain/editControls.js';
import { useAudiblePatch } from '../../hooks/useParameter.js';
import { useStores } from '../../hooks/useStores.js';
import EffectGraph from '../graphs/EffectGraph.js';
import SwitchButton from '../play/SwitchButton.js';
import AppText from '../ui/AppText.js';
import EditSection from './EditSection.js';
import EffectPickerSheet from './EffectPickerSheet.js';
import EmptySlot from './EmptySlot.js';
import PickerButton from './PickerButton.js';
import SelectorRow from './SelectorRow.js';

/** One effect slot. `leading` starts the row of its picker, and `header` goes above that row. */
export default function EffectSection({ slotIndex, header, leading }) {
  const { selectEffect } = useStores().patch.getState();
  const type = useAudiblePatch((patch) => patch.fx[slotIndex].type);
  const isSynced = useAudiblePatch((patch) => patch.fx[slotIndex].params.isTempoSynced);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { knobPaths, syncPath } = getEffectControlPaths(slotIndex, type, isSynced);
  const slotName = `Slot ${slotIndex + 1}`;
  const isEmpty = type === 'None';
  const openPicker = () => setIsPickerOpen(true);

  function handleSelect(nextType) {
    selectEffect(slotIndex, nextType);
    setIsPickerOpen(false);
  }

  const selector = (
    <>
      {header}
      <SelectorRow>
        {leading}
        <PickerButton
          name={`${slotName} effect`}
          text={isEmpty ? EFFECTS_BY_TYPE.None.label : type}
          onPress={openPicker}
        />
        {syncPath && <SwitchButton path={syncPath} />}
      </SelectorRow>
    </>
  );
  const emptyText = (
    <AppText variant="caption" style={styles.emptyText}>
      The sound passes through this slot unchanged.
    </AppText>
  );

  return (
    <>
      <EditSection
        selector={selector}
        graph={
          isEmpty ? (
            <EmptySlot slotName={slotName} onPress={openPicker} />
          ) : (
            <EffectGraph slotIndex={slotIndex} />
          )
        }
        placeholder={isEmpty ? emptyText : null}
        paths={knobPaths}
        tone="modulation"
      />
      {isPickerOpen && (
        <EffectPickerSheet
          title={`${slotName} effect`}
          selectedType={type}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { marginVertical: 'auto', paddingHorizontal: SPACING.sm, textAlign: 'center' },
});
