import * as fc from 'fast-check';
import { EFFECTS } from '../../../src/constants/effects.js';
import { MODEL_NAMES } from '../../../src/constants/models.js';
import { toViewPoint } from '../../../src/domain/curvePath.js';
import { getTimeTicks } from '../../../src/domain/graphs/axes.js';
import { createEffectGraph } from '../../../src/domain/graphs/effectGraphs.js';
import { createEnvelopeGraph, ENVELOPES } from '../../../src/domain/graphs/envelopeGraph.js';
import { createFilterGraph } from '../../../src/domain/graphs/filterGraph.js';
import { getModelGlyph } from '../../../src/domain/graphs/glyphs.js';
import { findNearestHandle, getHandleChanges } from '../../../src/domain/graphs/graphDrag.js';
import { createLfoGraph } from '../../../src/domain/graphs/lfoGraph.js';
import { createEffectSlot, createPatch, setPatchValue } from '../../../src/domain/patch.js';
import { patchArbitrary } from '../../support/presetArbitraries.js';

const AREA = { left: 0, top: 30, width: 320, height: 160 };

const createAmpGraph = (patch) => createEnvelopeGraph(ENVELOPES[0], patch.ampEnv);

test('every graph of every patch has finite coordinates', () => {
  fc.assert(
    fc.property(patchArbitrary, fc.integer({ min: 5, max: 999 }), (patch, tempo) => {
      const graphs = [
        createFilterGraph(patch),
        createAmpGraph(patch),
        createLfoGraph(patch, tempo),
        ...patch.fx.map((slot) => createEffectGraph(slot, tempo)),
      ];
      const points = graphs.flatMap(({ curves }) => curves.flatMap((curve) => curve.points));

      expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
    }),
    { seed: 20270110, numRuns: 60 }
  );
});

test.each([
  ['filter', createFilterGraph, 0, { x: 30, y: -20 }],
  ['attack', createAmpGraph, 0, { x: 20, y: 0 }],
  ['decay and sustain', createAmpGraph, 1, { x: -15, y: 40 }],
  ['release', createAmpGraph, 2, { x: 25, y: 0 }],
])('the %s handle stays under the finger', (_, createGraph, handleIndex, offset) => {
  const patch = createPatch({ cutoff: 1000, resonance: 0.2 });
  const handle = createGraph(patch).handles[handleIndex];

  const movedPatch = getHandleChanges(handle, patch, offset, AREA).reduce(
    (changedPatch, { path, value }) => setPatchValue(changedPatch, path, value),
    patch
  );

  const start = toViewPoint(handle, AREA);
  const end = toViewPoint(createGraph(movedPatch).handles[handleIndex], AREA);
  expect(end.x - start.x).toBeCloseTo(offset.x, 1);
  expect(end.y - start.y).toBeCloseTo(offset.y, 1);
});

test('a touch takes the decay handle when it covers the attack handle', () => {
  const { handles } = createAmpGraph(createPatch({ ampEnv: { decay: 0, sustain: 1 } }));

  const handle = findNearestHandle(handles, toViewPoint(handles[0], AREA), AREA);

  expect(handle.xAxis.path).toBe('ampEnv.decay');
});

test.each([
  ['1/4', 120, '2.00 Hz'],
  ['1/8', 120, '4.00 Hz'],
  ['1/8T', 120, '6.00 Hz'],
  ['1/32', 120, '16.0 Hz'],
  ['1/1', 60, '0.25 Hz'],
])('a synced LFO at %s and %d BPM shows %s', (lfoDivision, tempo, expectedText) => {
  const patch = createPatch({ lfoSync: true, lfoDivision, lfoDepth: 1 });

  expect(createLfoGraph(patch, tempo).detail).toContain(expectedText);
});

test.each([
  ['Pitch', 0.2, '±10 ct'],
  ['Pitch', 1, '±12.0 st'],
  ['Cutoff', 0.5, '±2.0 oct'],
  ['Amp', 0.5, '−50%'],
  ['Edit1', 0.5, '±25%'],
  ['Cutoff', 0, 'Depth is 0'],
])('an LFO on %s at depth %p shows %s', (lfoTarget, lfoDepth, expectedText) => {
  expect(createLfoGraph(createPatch({ lfoTarget, lfoDepth }), 120).detail).toContain(expectedText);
});

test('time ticks fall on round times', () => {
  expect(getTimeTicks(2)).toEqual([
    { x: 0.25, label: '500 ms' },
    { x: 0.5, label: '1 s' },
    { x: 0.75, label: '1.5 s' },
  ]);
});

test.each(EFFECTS.slice(1).map(({ type }) => type))('the %s graph has curves', (type) => {
  expect(createEffectGraph(createEffectSlot(type), 120).curves).not.toHaveLength(0);
});

test('every model has its own glyph', () => {
  const glyphs = MODEL_NAMES.map((name) => JSON.stringify(getModelGlyph(name)));

  expect(new Set(glyphs).size).toBe(MODEL_NAMES.length);
});

test.each([
  ['VPM', 'Moves Index'],
  ['Analog', 'Amount is 0'],
])('a filter envelope with no amount on %s is captioned "%s"', (model, expectedDetail) => {
  const { filterEnv } = createPatch();

  expect(createEnvelopeGraph(ENVELOPES[1], filterEnv, 0, model).detail).toBe(expectedDetail);
});
