import { getParameter } from './parameterValue.js';

/** No-break spaces keep each number on the line of its word. */
function describeController({ cc, channel }) {
  return `CC\u00A0${cc} on\u00A0channel\u00A0${channel}`;
}

/**
 * Returns the `{ status, heading, message }` of the MIDI Learn prompt. `mapping` is the knob's
 * present mapping, if it has one.
 */
export function getLearnPrompt(learn, mapping, hasController) {
  if (learn.status === 'bound') {
    const { previousParamPath } = learn;
    return {
      status: 'bound',
      heading: `Mapped to ${describeController(learn.mapping)}`,
      message: previousParamPath
        ? `Moved here from ${getParameter(previousParamPath).name}, which is no longer mapped.`
        : 'Your controller now turns this knob.',
    };
  }
  const mappingText = mapping ? `Now mapped to ${describeController(mapping)}. ` : '';
  if (!hasController) {
    return {
      status: 'noController',
      heading: 'No controller connected',
      message: `${mappingText}Plug in a USB MIDI controller, or pair a Bluetooth one in Settings.`,
    };
  }
  return {
    status: 'waiting',
    heading: 'Move a knob or fader',
    message: `${mappingText}The next control you move on your MIDI controller will turn this knob.`,
  };
}
