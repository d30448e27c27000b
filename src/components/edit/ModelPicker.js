import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import { useParameterValue } from '../../hooks/useParameter.js';
import { useTheme } from '../../hooks/useTheme.js';
import Sheet from '../ui/Sheet.js';
import ModelGlyph from './ModelGlyph.js';
import ModelGrid from './ModelGrid.js';
import PickerButton from './PickerButton.js';

/** The active model, which opens the grid of all models in a sheet. */
export default function ModelPicker() {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const modelName = useParameterValue('model');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PickerButton
        name="Model"
        text={modelName}
        leading={<ModelGlyph modelName={modelName} color={colors.accent} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Model" onClose={closeSheet} maxWidth={640}>
        <ModelGrid columnCount={isWide ? 6 : 3} isStacked onSelect={closeSheet} />
      </Sheet>
    </>
  );
}
