import { memo } from 'react';
import { getModelGlyph } from '../../domain/graphs/glyphs.js';
import Glyph from '../graphs/Glyph.js';

function ModelGlyph({ modelName, color }) {
  return <Glyph curves={getModelGlyph(modelName)} width={34} height={22} color={color} />;
}

export default memo(ModelGlyph);
