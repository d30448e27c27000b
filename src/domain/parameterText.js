import { DIVISION_DENOMINATORS, DIVISIONS } from '../constants/divisions.js';
import { getKnobValue, getStepCount, getStepValues } from './knob.js';
import { getNoteName } from './noteNames.js';
import { fromEngineValue, toNormalizedValue } from './parameterValue.js';

const MINUS_SIGN = '−';

/**
 * `symbol` follows the number, which is the value times `scale`. From 1,000 the number is shown in
 * thousands, with `kiloSymbol`. Without `decimalCount` it has `significantDigitCount`
 * digits, or all its integer digits. `suffixes` holds the factor that converts each typed suffix to the row's unit.
 */
const UNITS = {
  ratio: { symbol: '%', scale: 100, decimalCount: 0, suffixes: { '': 0.01, '%': 0.01 } },
  Hz: {
    symbol: ' Hz',
    kiloSymbol: ' kHz',
    significantDigitCount: 3,
    suffixes: { '': 1, hz: 1, k: 1000, khz: 1000 },
  },
  ms: {
    symbol: ' ms',
    kiloSymbol: ' s',
    significantDigitCount: 2,
    suffixes: { '': 1, ms: 1, s: 1000, sec: 1000, k: 1000 },
  },
  s: { symbol: ' s', significantDigitCount: 3, suffixes: { '': 1, s: 1, sec: 1, ms: 0.001 } },
  dB: { symbol: ' dB', decimalCount: 1, suffixes: { '': 1, db: 1 } },
  semitones: { symbol: ' st', decimalCount: 1, suffixes: { '': 1, st: 1, semitones: 1 } },
  cents: { symbol: ' ct', decimalCount: 0, suffixes: { '': 1, c: 1, ct: 1, cents: 1 } },
  octaves: { symbol: ' oct', decimalCount: 1, suffixes: { '': 1, oct: 1, octaves: 1 } },
  degrees: { symbol: '°', decimalCount: 0, suffixes: { '': 1, '°': 1, deg: 1 } },
  BPM: { symbol: '', decimalCount: 1, suffixes: { '': 1, bpm: 1 } },
};
const PLAIN_NUMBER_SUFFIXES = { '': 1 };

const NUMBER_PATTERN = /^([+-]?(?:\d+\.?\d*|\.\d+))(.*)$/;

function getDecimalCount(magnitude, significantDigitCount) {
  const integerDigitCount = String(Math.floor(magnitude.toPrecision(significantDigitCount))).length;
  return Math.max(0, significantDigitCount - integerDigitCount);
}

function formatMagnitude(unit, magnitude, extraDigitCount) {
  const { symbol, kiloSymbol, decimalCount, significantDigitCount } = unit;
  if (kiloSymbol && Math.round(magnitude) >= 1000) {
    const kiloUnit = { symbol: kiloSymbol, significantDigitCount: 3 };
    return formatMagnitude(kiloUnit, magnitude / 1000, extraDigitCount);
  }
  const digitCount = decimalCount ?? getDecimalCount(magnitude, significantDigitCount);
  return `${magnitude.toFixed(digitCount + extraDigitCount)}${symbol}`;
}

function formatNumber({ unit, min }, value, isPrecise) {
  const { scale = 1 } = UNITS[unit];
  const text = formatMagnitude(UNITS[unit], Math.abs(value) * scale, isPrecise ? 1 : 0);
  const hasSign = min < 0 && parseFloat(text) !== 0;
  return hasSign ? `${value < 0 ? MINUS_SIGN : '+'}${text}` : text;
}

/** A preset file may hold a denominator that has no name, such as 5. */
function formatDivision(denominator) {
  return (
    DIVISIONS.find((name) => DIVISION_DENOMINATORS[name] === denominator) ?? `1/${denominator}`
  );
}

/** Returns the text that a control shows for `value`. `isPrecise` adds one digit to a number. */
export function formatParameterValue(parameter, value, isPrecise = false) {
  if (parameter.stepNames) {
    const position = toNormalizedValue(parameter, value);
    return parameter.stepNames[Math.round(position * (parameter.stepNames.length - 1))];
  }
  if (parameter.path === 'glide' && value === 0) {
    return 'Off';
  }
  switch (parameter.unit) {
    case 'option':
    case 'count':
      return String(value);
    case 'switch':
      return value ? 'On' : 'Off';
    case 'note':
      return getNoteName(value);
    case 'division':
      return formatDivision(value);
    default:
      return formatNumber(parameter, value, isPrecise);
  }
}

/** Removes the differences between keyboards: case, spaces, decimal comma, dashes and sharp sign. */
function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/,/g, '.')
    .replace(/[−–—]/g, '-')
    .replace(/♯/g, '#');
}

function findNamedValue(parameter, text) {
  const values = getStepCount(parameter) ? getStepValues(parameter) : [getKnobValue(parameter, 0)];
  return values.find((value) => normalizeText(formatParameterValue(parameter, value)) === text);
}

/** True when the values of `parameter` are chosen by name and cannot be typed as a number. */
export function hasNamedValues({ stepNames, unit }) {
  return Boolean(stepNames) || ['option', 'switch', 'division'].includes(unit);
}

function parseNumber(parameter, text) {
  const [, digits, suffix] = NUMBER_PATTERN.exec(text) ?? [];
  const suffixes = UNITS[parameter.unit]?.suffixes ?? PLAIN_NUMBER_SUFFIXES;
  if (!Object.keys(suffixes).includes(suffix)) {
    return null;
  }
  return fromEngineValue(parameter, Number(digits) * suffixes[suffix]);
}

/** Returns the value that typed `text` means, clamped to the range, or null if it means none. */
export function parseParameterText(parameter, text) {
  const normalizedText = normalizeText(text);
  const number = hasNamedValues(parameter) ? null : parseNumber(parameter, normalizedText);
  return number ?? findNamedValue(parameter, normalizedText) ?? null;
}
