import { SPACING } from '../constants/theme.js';
import { createEffectGraph } from './graphs/effectGraphs.js';
import { createEnvelopeGraph, ENVELOPES } from './graphs/envelopeGraph.js';
import { createFilterGraph } from './graphs/filterGraph.js';
import { getModelGlyph } from './graphs/glyphs.js';
import { clampNumber } from './parameterValue.js';

const [AMP_ENVELOPE] = ENVELOPES;
const MIN_TILE_WIDTH = 24;
const MAX_TILE_WIDTH = 128;
const MIN_TILE_HEIGHT = 16;
const TILE_ASPECT_RATIO = 1.3;
const TILE_HEIGHT_RATIO = 0.34;
// The centred tiles keep this much, half above and half below, clear of the scope's captions.
const STATUS_ROWS_HEIGHT = 56;

const LABELS_MIN_HEIGHT = 66;
// A smaller display has no room for the preset's description above the tiles.
const LARGE_MIN_SIZE = { width: 520, height: 220 };

const MODEL_STAGE = {
  key: 'model',
  tone: 'accent',
  selectValues: ({ model }) => model,
  createThumbnail: (model) => ({
    label: model,
    curves: getModelGlyph(model).map((points) => ({ points, style: 'primary' })),
  }),
};

const FILTER_STAGE = {
  key: 'filter',
  tone: 'signal',
  selectValues: ({ filterType, cutoff, resonance, filterMorph, filterEnvAmt }) => ({
    filterType,
    cutoff,
    resonance,
    filterMorph,
    filterEnvAmt,
  }),
  createThumbnail(filter) {
    const { title, curves } = createFilterGraph(filter);
    return { label: title, curves };
  },
};

const AMP_STAGE = {
  key: 'amp',
  tone: AMP_ENVELOPE.tone,
  selectValues: ({ ampEnv }) => ampEnv,
  createThumbnail: (ampEnv) => ({
    label: AMP_ENVELOPE.label,
    curves: createEnvelopeGraph(AMP_ENVELOPE, ampEnv).curves,
  }),
};

function createEffectStage(slotIndex) {
  return {
    key: `fx.${slotIndex}`,
    tone: 'modulation',
    selectValues: ({ fx }) => fx[slotIndex],
    createThumbnail: (slot, tempo) => ({
      label: slot.type,
      curves: createEffectGraph(slot, tempo).curves,
    }),
  };
}

/**
 * Returns the stages that a note passes through, in order, for the slots' `effectTypes`. A stage's
 * `createThumbnail(selectValues(patch), tempo)` returns its `{ label, curves }`.
 */
export function getPatchStages(effectTypes) {
  const effectStages = effectTypes.flatMap((type, slotIndex) =>
    type === 'None' ? [] : createEffectStage(slotIndex)
  );
  return [MODEL_STAGE, FILTER_STAGE, AMP_STAGE, ...effectStages];
}

/** Returns the sizes that fit a row of `stageCount` tiles into a display of `width` and `height`. */
export function getStageLayout({ width, height }, stageCount) {
  const isLarge = width >= LARGE_MIN_SIZE.width && height >= LARGE_MIN_SIZE.height;
  const gap = isLarge ? SPACING.lg : SPACING.sm;
  const maxWidth = clampNumber(
    (width - 2 * SPACING.sm) / stageCount - gap,
    MIN_TILE_WIDTH,
    MAX_TILE_WIDTH
  );
  const tileHeight = Math.floor(
    Math.min(
      TILE_HEIGHT_RATIO * height,
      Math.max(height - STATUS_ROWS_HEIGHT, MIN_TILE_HEIGHT),
      maxWidth / TILE_ASPECT_RATIO
    )
  );
  const tileWidth = Math.floor(Math.min(maxWidth, 2 * tileHeight));
  return {
    tileWidth,
    tileHeight,
    columnWidth: tileWidth + gap,
    hasLabels: height >= LABELS_MIN_HEIGHT,
    isLarge,
  };
}
