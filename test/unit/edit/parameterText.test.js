import * as fc from 'fast-check';
import { MODEL_NAMES } from '../../../src/constants/models.js';
import { PARAMETERS } from '../../../src/constants/parameters.js';
import { getKnobParameter, getKnobValue } from '../../../src/domain/knob.js';
import { formatParameterValue, parseParameterText } from '../../../src/domain/parameterText.js';
import { getParameter, toNormalizedValue } from '../../../src/domain/parameterValue.js';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

const parameterArbitrary = fc
  .tuple(fc.constantFrom(...PARAMETERS), fc.constantFrom(...MODEL_NAMES))
  .map(([{ path }, modelName]) => getKnobParameter(path, modelName));

describe('formatParameterValue', () => {
  test.each([
    ['resonance', 0.58, '58%'],
    ['filterEnvAmt', 0.35, '+35%'],
    ['filterEnvAmt', -0.35, '−35%'],
    ['filterEnvAmt', -0.001, '0%'],
    ['cutoff', 20, '20.0 Hz'],
    ['cutoff', 999.7, '1.00 kHz'],
    ['cutoff', 1450, '1.45 kHz'],
    ['cutoff', 9999, '10.0 kHz'],
    ['lfoRateHz', 0.6, '0.60 Hz'],
    ['ampEnv.attack', 2.5, '2.5 ms'],
    ['ampEnv.decay', 480, '480 ms'],
    ['ampEnv.release', 1200, '1.20 s'],
    ['glide', 0, 'Off'],
    ['output', -3, '−3.0 dB'],
    ['pitchEnvAmt', 12, '+12.0 st'],
    ['voices', 16, '16'],
    ['keyboardLowNote', 61, 'C♯4'],
    ['lfoSync', true, 'On'],
    ['fx.0.Delay.divisionDenominator', 12, '1/8T'],
    ['fx.0.Delay.divisionDenominator', 5, '1/5'],
    ['fx.0.Reverb.decayTimeSeconds', 2.2, '2.20 s'],
    ['fx.0.Phaser.depthOctaves', 2, '2.0 oct'],
    ['fx.0.Tremolo.stereoPhaseDegrees', 90, '90°'],
    ['tuning.offsetsCents.0', 28.571, '+29 ct'],
    ['tempo', 120, '120.0'],
  ])('shows %s = %p as %s', (path, value, expectedText) => {
    expect(formatParameterValue(getParameter(path), value)).toBe(expectedText);
  });

  test('shows the step name of a stepped EDIT knob', () => {
    expect(formatParameterValue(getKnobParameter('edit1', 'Chord'), 7 / 11)).toBe('Min 7');
  });

  test('shows an EDIT target of the LFO by the label that the model gives it', () => {
    expect(formatParameterValue(getKnobParameter('lfoTarget', 'Modal'), 'Edit2')).toBe('Mallet');
  });

  test('shows one more digit when precise', () => {
    expect(formatParameterValue(getParameter('resonance'), 0.5825, true)).toBe('58.3%');
  });
});

describe('parseParameterText', () => {
  test.each([
    ['cutoff', '1.5k', 1500],
    ['cutoff', ' 1,5 KHZ ', 1500],
    ['cutoff', '440', 440],
    ['cutoff', '99999', 20000],
    ['ampEnv.release', '2 s', 2000],
    ['ampEnv.release', '250', 250],
    ['ampEnv.release', '-5', 0],
    ['fx.0.Reverb.decayTimeSeconds', '800 ms', 0.8],
    ['output', '−6,5 dB', -6.5],
    ['output', '–3', -3],
    ['filterEnvAmt', '-.5', -0.005],
    ['resonance', '45', 0.45],
    ['voices', '3.6', 4],
    ['glide', 'off', 0],
    ['keyboardLowNote', 'c#4', 61],
    ['keyboardLowNote', '60', 60],
    ['fx.0.Delay.divisionDenominator', '1/8t', 12],
  ])('reads %s = %p as %p', (path, text, expectedValue) => {
    expect(parseParameterText(getParameter(path), text)).toBe(expectedValue);
  });

  test.each(['', '-', 'loud', '1.2.3', '5 dB', '1e3', 'Infinity', '5constructor'])(
    'refuses %p as a cutoff',
    (text) => {
      expect(parseParameterText(getParameter('cutoff'), text)).toBeNull();
    }
  );

  test('reads every displayed text as a value that displays the same text', () => {
    const positionArbitrary = fc.integer({ min: 0, max: 10000 }).map((step) => step / 10000);
    fc.assert(
      fc.property(parameterArbitrary, positionArbitrary, (parameter, position) => {
        const text = formatParameterValue(parameter, getKnobValue(parameter, position));

        expect(formatParameterValue(parameter, parseParameterText(parameter, text))).toBe(text);
      }),
      PROPERTY_OPTIONS
    );
  });

  test('reads any text as null or as a value within the range', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,-−+ ks%e') });
    fc.assert(
      fc.property(parameterArbitrary, textArbitrary, (parameter, text) => {
        const value = parseParameterText(parameter, text);
        const position = value === null ? 0 : toNormalizedValue(parameter, value);

        expect(position).toBeGreaterThanOrEqual(0);
        expect(position).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS
    );
  });
});
