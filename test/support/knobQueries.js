import { screen } from '@testing-library/react-native';
import ParameterKnob from '../../src/components/knob/ParameterKnob.js';

/** Returns the paths of the knobs on the screen and panel that are showing. */
export function getVisibleKnobPaths() {
  return screen.getAllByLabelText(/^Enter /).map((valueButton) => {
    let element = valueButton;
    while (element.type !== ParameterKnob.type) {
      element = element.parent;
    }
    return element.props.path;
  });
}
