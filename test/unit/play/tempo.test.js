import * as fc from 'fast-check';
import { parseParameterText } from '../../../src/domain/parameterText.js';
import {
  addTapTime,
  getTappedTempo,
  normalizeTempo,
  TEMPO_PARAMETER,
} from '../../../src/domain/tempo.js';

const getTempoAfterTaps = (timesMs) => getTappedTempo(timesMs.reduce(addTapTime, []));

function parseTempo(text) {
  const tempo = parseParameterText(TEMPO_PARAMETER, text);
  return tempo === null ? null : normalizeTempo(tempo);
}

describe('tap tempo', () => {
  test('needs two taps', () => {
    expect(getTempoAfterTaps([1000])).toBeNull();
  });

  test('averages only the last four taps', () => {
    expect(getTempoAfterTaps([0, 1000, 1400, 2000, 2500])).toBe(120);
  });

  test('rounds to a tenth', () => {
    expect(getTempoAfterTaps([0, 450])).toBe(133.3);
  });

  test('starts again after two seconds without a tap', () => {
    expect(getTempoAfterTaps([0, 500, 2501, 3501])).toBe(60);
  });

  test('starts again when the clock moves back', () => {
    expect(getTempoAfterTaps([5000, 5500, 100])).toBeNull();
  });

  test('stops at the highest tempo', () => {
    expect(getTempoAfterTaps([0, 50])).toBe(300);
  });
});

describe('typed tempo', () => {
  test('reads every tenth in the range with a decimal point or comma', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 200, max: 3000 }),
        fc.constantFrom('.', ','),
        (tenths, separator) => {
          const text = ` ${Math.floor(tenths / 10)}${separator}${tenths % 10} `;

          expect(parseTempo(text)).toBe(tenths / 10);
        }
      )
    );
  });

  test('gives no tempo or a valid one for any text', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,-+e ') });
    fc.assert(
      fc.property(fc.oneof(fc.string(), numberLikeText), (text) => {
        const tempo = parseTempo(text) ?? TEMPO_PARAMETER.defaultValue;

        expect(tempo).toBeGreaterThanOrEqual(20);
        expect(tempo).toBeLessThanOrEqual(300);
        expect(Number(tempo.toFixed(1))).toBe(tempo);
      }),
      { numRuns: 500 }
    );
  });

  test.each(['', 'fast', '1.2.3', 'NaN', 'Infinity'])('rejects %j', (text) => {
    expect(parseTempo(text)).toBeNull();
  });

  test('raises a value below the range to 20', () => {
    expect(parseTempo('-5')).toBe(20);
  });
});
