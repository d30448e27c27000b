import { act, screen } from '@testing-library/react-native';
import { buildId } from '../presetBuilders.js';
import { createRealEngine } from '../realEngine.js';
import { fireLayout, renderApp } from '../renderApp.js';
import { createSeededRandom } from '../seededRandom.js';
import { createControlActions } from './controlActions.js';
import { createKeyboardActions } from './keyboardActions.js';
import { createMidiActions } from './midiActions.js';
import { createSystemActions } from './systemActions.js';
import { findVisibleControls } from './visibleControls.js';

const MEASURED_VIEW_SIZE = { width: 360, height: 420 };
// With 0 frames, two actions reach the engine before it renders.
const FRAME_COUNTS = [0, 0, 1, 1, 2, 5];
const RELEASE_FRAME_COUNT = 20;
// Longer than the longest release, which is 20 s.
const MAX_RELEASE_SECONDS = 30;

function pickAction(random, actions) {
  const totalWeight = actions.reduce((sum, { weight }) => sum + weight, 0);
  let remainingWeight = random.getFraction() * totalWeight;
  return actions.find(({ weight }) => (remainingWeight -= weight) < 0);
}

/** Renders the app on the WebAssembly engine, for a user whose choices follow `seed`. */
export async function startRandomSession(seed) {
  const random = createSeededRandom(seed);
  // Vary uses Math.random.
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(seed).getFraction);
  let idNumber = 1000;
  const { engine, render, ...realEngine } = createRealEngine();
  const { services, stores } = await renderApp({
    services: { engine, createId: () => buildId(idNumber++) },
  });
  const advanceFrames = (frameCount) => act(async () => realEngine.advanceFrames(frameCount));

  const context = { random, services, advanceFrames };
  const inputs = [createKeyboardActions, createControlActions, createMidiActions].map(
    (createInput) => createInput(context)
  );
  const actions = [...inputs.flatMap((input) => input.actions), ...createSystemActions(context)];
  const appFrame = screen.getByTestId('app-frame');
  const measuredViews = new WeakSet();

  function layOutControls() {
    const controls = findVisibleControls(appFrame);
    const newViews = controls.measuredViews.filter((view) => !measuredViews.has(view));
    if (newViews.length === 0) {
      return controls;
    }
    measuredViews.add(newViews[0]);
    fireLayout(newViews[0], MEASURED_VIEW_SIZE);
    return layOutControls();
  }

  return {
    engine,
    stores,

    /** Returns the largest number of voices that sounded at once. */
    async runActions(actionCount) {
      let maxVoiceCount = 0;
      for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
        await pickAction(random, actions).run(layOutControls());
        await advanceFrames(random.pickItem(FRAME_COUNTS));
        maxVoiceCount = Math.max(maxVoiceCount, engine.getMeter().voiceCount);
      }
      return maxVoiceCount;
    },

    /** Lifts every finger, key and pedal and switches Hold off, as a player would: no panic. */
    async stopPlaying() {
      for (const input of inputs) {
        await input.releaseAll();
      }
      act(() => stores.performance.getState().setParameter('isLatchEnabled', false));
      await advanceFrames(RELEASE_FRAME_COUNT);
      for (let seconds = 0; seconds < MAX_RELEASE_SECONDS; seconds += 1) {
        if (engine.getMeter().voiceCount > 0) {
          render(1);
        }
      }
    },
  };
}
