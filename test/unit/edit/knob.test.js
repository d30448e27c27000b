import {
  getAdjacentValue,
  getKnobParameter,
  getKnobValue,
  getOriginPosition,
  hasReachedDetent,
  moveKnobDrag,
  startKnobDrag,
} from '../../../src/domain/knob.js';
import { getParameter } from '../../../src/domain/parameterValue.js';

/** Drags through `offsets`, which are `[x, y]` from the touch-down point; y increases downwards. */
function dragKnob(startPosition, ...offsets) {
  return offsets.reduce(
    (drag, [x, y]) => moveKnobDrag(drag, { x: 300 + x, y: 500 + y }),
    startKnobDrag(startPosition, { x: 300, y: 500 })
  );
}

describe('a drag', () => {
  test('covers the full range in 200 points', () => {
    expect(dragKnob(0, [0, -50]).position).toBeCloseTo(0.25);
    expect(dragKnob(0, [0, -200]).position).toBeCloseTo(1);
  });

  test.each([60, -60])('is ten times finer at a horizontal offset of %d points', (offsetX) => {
    expect(dragKnob(0.5, [offsetX, 0], [offsetX, -100]).position).toBeCloseTo(0.55);
  });

  test('is not finer at a horizontal offset of 59 points', () => {
    expect(dragKnob(0.5, [59, 0], [59, -50]).position).toBeCloseTo(0.75);
  });

  test('keeps its position when it enters and leaves fine mode', () => {
    expect(dragKnob(0, [0, -100], [80, -100]).position).toBeCloseTo(0.5);
    expect(dragKnob(0, [80, 0], [80, -100], [0, -100]).position).toBeCloseTo(0.05);
  });

  test('responds at once when it reverses beyond the end of the range', () => {
    expect(dragKnob(0.9, [0, -150], [0, -130]).position).toBeCloseTo(0.9);
  });
});

test('an EDIT knob has the label of the active model', () => {
  expect(getKnobParameter('edit1', 'Modal')).toMatchObject({
    label: 'Material',
    name: 'Edit 1 · Material',
  });
});

test('a stepped EDIT knob stops on its steps', () => {
  expect(getKnobValue(getKnobParameter('edit1', 'Dual'), 0.51)).toBe(0.5);
});

test.each([
  ['filterEnvAmt', 0.5],
  ['pitchEnvAmt', 0.5],
  ['output', 0],
])('the arc of %s starts at %p', (path, expectedPosition) => {
  expect(getOriginPosition(getParameter(path))).toBe(expectedPosition);
});

test.each([
  ['resonance', 0.5, 1, 0.55],
  ['resonance', 1, 1, 1],
  ['voices', 16, -1, 15],
  ['lfoDivision', '1/4', 1, '1/4T'],
  ['fx.0.Delay.divisionDenominator', 8, 1, 12],
])('a screen reader moves %s from %p by %d to %p', (path, value, direction, expectedValue) => {
  expect(getAdjacentValue(getParameter(path), value, direction)).toBe(expectedValue);
});

test.each([
  ['resonance', 0.4, 0.5, false],
  ['resonance', 0.9, 1, true],
  ['resonance', 1, 1, false],
  ['filterEnvAmt', -0.1, 0.1, true],
  ['filterEnvAmt', 0, 0.1, false],
  ['voices', 4, 5, true],
])('moving %s from %p to %p reaches a detent: %p', (path, previousValue, value, isExpected) => {
  expect(hasReachedDetent(getParameter(path), previousValue, value)).toBe(isExpected);
});
