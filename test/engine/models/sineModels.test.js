import { MODELS_BY_NAME } from '../../../src/constants/models.js';
import { CLICK_STEP_RATIO, getStepRatio } from '../../support/clickAnalysis.js';
import { matchCloseValues } from '../../support/matchCloseValues.js';
import {
  createParameterEvent,
  getLeftSpectrum,
  getPitchAt,
  renderNote,
  SAMPLE_RATE,
  sliceLeft,
  TEST_NOTE_HZ,
} from '../../support/noteRendering.js';
import { getDcOffset, getNoteFrequencyHz, getRms, getRmsDb } from '../../support/signalAnalysis.js';
import {
  findComponents,
  findStrongestUnexpectedComponent,
  getAverageSpectrum,
  getHarmonicFrequencies,
  getHarmonicLevelDb,
  getSpectralCentroidHz,
  getSpectralFlatness,
} from '../../support/spectrumAnalysis.js';

/** Full velocity and a filter envelope that stays at one leave the modulation depth unscaled. */
function renderFullDepth(model, edit1, edit2, options) {
  return renderNote({ model, edit1, edit2, 'filterEnv.sustain': 1 }, { velocity: 127, ...options });
}

function getHarmonicsDb(audio, harmonicNumbers) {
  const spectrum = getLeftSpectrum(audio);
  return harmonicNumbers.map((number) => getHarmonicLevelDb(spectrum, TEST_NOTE_HZ, number));
}

function getPartialRatios(audio, rangeDb = 80) {
  const components = findComponents(getLeftSpectrum(audio), { rangeDb });
  return components.map(({ frequencyHz }) => frequencyHz / TEST_NOTE_HZ);
}

const getFlatness = (audio) =>
  getSpectralFlatness(getAverageSpectrum(sliceLeft(audio, 0.1), SAMPLE_RATE), {
    minHz: 2000,
    maxHz: 10000,
  });

describe('Ring/Cross', () => {
  const RATIO_2_5 = Math.log2(2.5 / 0.5) / 4;

  test('has only the sum and the difference of its sines without Cross', () => {
    const audio = renderFullDepth('Ring/Cross', RATIO_2_5, 0);

    expect(getPartialRatios(audio)).toEqual(matchCloseValues([1.5, 3.5], 0.001));
  });

  test('restores the carrier and adds higher sidebands with Cross', () => {
    const ratios = getPartialRatios(renderFullDepth('Ring/Cross', RATIO_2_5, 1), 30);

    expect(ratios).toEqual(expect.arrayContaining(matchCloseValues([1, 4, 6, 8.5, 11], 0.001)));
  });
});

describe('VPM', () => {
  const { stepNames } = MODELS_BY_NAME.VPM.edit2;
  const getRatioEdit = (name) => stepNames.indexOf(name) / (stepNames.length - 1);

  test('cancels the carrier at an index of 2.405', () => {
    const audio = renderFullDepth('VPM', 2.405 / 8, getRatioEdit('×3'));

    expect(getHarmonicsDb(audio, [1])[0]).toBeLessThan(-40);
  });

  test.each(stepNames)('puts its highest first sideband at the ratio %s', (name) => {
    const audio = renderFullDepth('VPM', 0.01, getRatioEdit(name));

    expect(getPartialRatios(audio, 40).at(-1)).toBeCloseTo(1 + Number(name.slice(1)), 2);
  });

  test('changes its ratio under a held note without a click', () => {
    const events = [createParameterEvent(0.2113, 'edit2', getRatioEdit('×2'))];

    const audio = renderFullDepth('VPM', 0.2, getRatioEdit('×0.5'), { events });

    expect(getStepRatio(audio, 0.2113)).toBeLessThan(CLICK_STEP_RATIO);
  });
});

describe('Wavefold', () => {
  const GAIN_3_83 = (3.83 - 1) / 11;

  test('folds the fundamental away at a gain of 3.83, leaving the third harmonic strongest', () => {
    const [firstDb, thirdDb] = getHarmonicsDb(renderFullDepth('Wavefold', GAIN_3_83, 0), [1, 3]);

    expect(firstDb).toBeLessThan(-40);
    expect(thirdDb).toBeCloseTo(0);
  });

  test('has even harmonics only with Bias', () => {
    const getSecondDb = (bias) =>
      getHarmonicsDb(renderFullDepth('Wavefold', GAIN_3_83, bias), [2])[0];

    expect(getSecondDb(0)).toBeLessThan(-90);
    expect(getSecondDb(0.5)).toBeGreaterThan(-6);
  });
});

describe('FM FB', () => {
  const ONE_RADIAN = 0.9 / 1.4;

  test('approaches a saw at a feedback of one radian', () => {
    const audio = renderFullDepth('FM FB', ONE_RADIAN, 0);

    expect(getHarmonicsDb(audio, [2, 3, 4])).toEqual(matchCloseValues([-8, -13, -16], 1));
  });

  test('keeps only odd harmonics at full Hollow', () => {
    const [secondDb, thirdDb] = getHarmonicsDb(renderFullDepth('FM FB', ONE_RADIAN, 1), [2, 3]);

    expect(secondDb).toBeLessThan(-80);
    expect(thirdDb).toBeGreaterThan(-15);
  });

  test.each([0, 1])('breaks into noise in the top tenth of Feedback at Hollow %i', (hollow) => {
    expect(getFlatness(renderFullDepth('FM FB', 0.9, hollow, { note: 72 }))).toBeLessThan(0.01);
    expect(getFlatness(renderFullDepth('FM FB', 1, hollow, { note: 72 }))).toBeGreaterThan(0.5);
  });
});

describe('Additive', () => {
  const EIGHT_PARTIALS = 0.6;

  test.each([
    ['odd', 0, [1, 3, 5, 7]],
    ['full', 1 / 3, [1, 2, 3, 4, 5, 6, 7, 8]],
    ['stretched', 1, [1, 2.33, 3.82, 5.43, 7.12, 8.9, 10.74, 12.64]],
  ])('has nothing above eight partials in the %s spectrum', (_, edit2, expectedRatios) => {
    const audio = renderFullDepth('Additive', EIGHT_PARTIALS, edit2);

    expect(getPartialRatios(audio)).toEqual(matchCloseValues(expectedRatios, 0.01));
  });

  test('favors octaves and fifths in the organ spectrum', () => {
    const audio = renderFullDepth('Additive', 1, 2 / 3);

    expect(getPartialRatios(audio, 25)).toEqual(
      matchCloseValues([1, 2, 3, 4, 6, 8, 12, 16, 24, 32], 0.01)
    );
  });
});

describe('Perc', () => {
  test('falls from more than three times its pitch to within 1% by 120 ms at full Punch', () => {
    const audio = renderFullDepth('Perc', 0, 1);

    expect(getPitchAt(audio, 0.006)).toBeGreaterThan(57 + 19);
    expect(Math.abs(getPitchAt(audio, 0.12) - 57)).toBeLessThan(0.17);
  });

  test('rings with the second mode of a drum head at the start of a tom', () => {
    const spectrum = getLeftSpectrum(renderFullDepth('Perc', 0.2, 0), 0, 0.15);

    const overtone = findStrongestUnexpectedComponent(spectrum, [TEST_NOTE_HZ]);

    expect(overtone.frequencyHz / TEST_NOTE_HZ).toBeCloseTo(1.59, 1);
  });

  test('turns from a tone into noise', () => {
    expect(getPartialRatios(renderFullDepth('Perc', 0, 0))).toEqual(matchCloseValues([1], 0.001));
    expect(getFlatness(renderFullDepth('Perc', 0.8, 0))).toBeGreaterThan(0.8);
  });

  test('starts a clap with three bursts, 10 ms apart', () => {
    const audio = renderNote({ model: 'Perc', edit1: 1, 'ampEnv.attack': 0 }, { note: 72 });
    const latencySeconds = audio.latencyFrameCount / SAMPLE_RATE;
    const getLevelDb = (startSeconds) => {
      const time = latencySeconds + startSeconds;
      return getRmsDb(sliceLeft(audio, time, time + 0.003));
    };

    const fallsDb = [0, 0.01, 0.02].map((time) => getLevelDb(time) - getLevelDb(time + 0.006));

    expect(Math.min(...fallsDb)).toBeGreaterThan(9);
  });

  test('has the same noise level at every sample rate', () => {
    const [lowDb, highDb] = [44100, 96000].map((sampleRate) =>
      getRmsDb(renderFullDepth('Perc', 0.8, 0, { sampleRate }).left)
    );

    expect(highDb).toBeCloseTo(lowDb, 0);
  });
});

describe.each(['VPM', 'Wavefold', 'FM FB'])('%s', (model) => {
  const parameters = { model, edit1: 0.8, edit2: 0.25 };
  const getCentroidHz = (audio, ...span) => getSpectralCentroidHz(getLeftSpectrum(audio, ...span));

  test('is brighter at a higher velocity', () => {
    const [soft, hard] = [30, 127].map((velocity) => renderNote(parameters, { velocity }));

    expect(getCentroidHz(hard)).toBeGreaterThan(1.2 * getCentroidHz(soft));
  });

  test('darkens as the filter envelope decays', () => {
    const audio = renderNote({ ...parameters, 'filterEnv.sustain': 0 });

    expect(getCentroidHz(audio, 0, 0.1)).toBeGreaterThan(1.2 * getCentroidHz(audio, 0.5));
  });
});

test.each([
  ['Ring/Cross', 1],
  ['VPM', 1],
  ['Wavefold', 1],
  ['FM FB', 0.9],
])('%s at its brightest aliases below -60 dB on note 96', (model, edit1) => {
  const spectrum = getLeftSpectrum(renderFullDepth(model, edit1, 1, { note: 96 }));

  const harmonicsHz = getHarmonicFrequencies(getNoteFrequencyHz(96));
  expect(findStrongestUnexpectedComponent(spectrum, harmonicsHz).levelDb).toBeLessThan(-60);
});

test.each(['Ring/Cross', 'VPM', 'Wavefold', 'FM FB', 'Additive', 'Perc'])(
  '%s has no DC offset',
  (model) => {
    for (const [edit1, edit2] of [
      [0.25, 0],
      [0.25, 1],
      [0.9, 0],
      [0.9, 0.6],
    ]) {
      const samples = sliceLeft(renderFullDepth(model, edit1, edit2), 0.2);

      expect(Math.abs(getDcOffset(samples)) / getRms(samples)).toBeLessThan(0.01);
    }
  }
);
