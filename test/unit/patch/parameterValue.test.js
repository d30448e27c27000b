import * as fc from 'fast-check';

import { PARAMETERS } from '../../../src/constants/parameters.js';
import {
  fromEngineValue,
  fromNormalizedValue,
  getParameter,
  toEngineValue,
  toNormalizedValue,
} from '../../../src/domain/parameterValue.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const parameterArbitrary = fc.constantFrom(...PARAMETERS);
const positionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

test('places the geometric mean of the cutoff range at half travel', () => {
  expect(fromNormalizedValue(getParameter('cutoff'), 0.5)).toBeCloseTo(Math.sqrt(20 * 20000), 1);
});

test('starts a logarithmic time range at zero', () => {
  expect(fromNormalizedValue(getParameter('ampEnv.attack'), 0)).toBe(0);
});

test('selects only listed steps of a division', () => {
  const parameter = getParameter('fx.0.Repeat.divisionDenominator');
  const values = [0, 0.2, 0.35, 0.5, 0.65, 0.8, 1].map((position) =>
    fromNormalizedValue(parameter, position)
  );

  expect(values).toEqual([4, 6, 8, 12, 16, 24, 32]);
});

test('clamps an engine value to the range', () => {
  expect(fromEngineValue(getParameter('output'), 40)).toBe(6);
});

test('rejects an unknown path by name', () => {
  expect(() => getParameter('volume')).toThrow('received volume');
});

test('keeps any knob value through a conversion to its position', () => {
  fc.assert(
    fc.property(parameterArbitrary, positionArbitrary, (parameter, position) => {
      const value = fromNormalizedValue(parameter, position);

      expect(fromNormalizedValue(parameter, toNormalizedValue(parameter, value))).toBe(value);
    }),
    PROPERTY_OPTIONS
  );
});

test('keeps any knob value through 32-bit storage in the engine', () => {
  fc.assert(
    fc.property(parameterArbitrary, positionArbitrary, (parameter, position) => {
      const value = fromNormalizedValue(parameter, position);

      expect(fromEngineValue(parameter, Math.fround(toEngineValue(parameter, value)))).toBe(value);
    }),
    PROPERTY_OPTIONS
  );
});
