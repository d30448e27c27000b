import { getParameter } from '../../../src/domain/parameterValue.js';
import { createPluginHost } from '../../../src/services/pluginHost.js';
import { createDeclaredModules } from '../../support/native/declaredModules.js';

const INSTANCE_ID = 2;

function setUpHost() {
  const module = createDeclaredModules('ios').PluginHost;
  return { module, host: createPluginHost(module, INSTANCE_ID) };
}

test('reads the preset and the mappings from the state of its own instance', () => {
  const { module, host } = setUpHost();
  module.results.copyState.mockReturnValue('preset 7\nname My Pad\nmapping cutoff 1 74\n');

  expect(host.getState()).toEqual({
    presetId: '7',
    presetName: 'My Pad',
    mappings: [{ paramPath: 'cutoff', channel: 1, cc: 74 }],
  });
  expect(module.copyState).toHaveBeenCalledWith(INSTANCE_ID);
});

test('reports a gesture by the index of its parameter', () => {
  const { module, host } = setUpHost();

  host.setParameterTouched('cutoff', true);

  expect(module.setParameterTouched).toHaveBeenCalledWith(
    INSTANCE_ID,
    getParameter('cutoff').index,
    true
  );
});

test('reports the visibility of its own editor only', () => {
  const { module, host } = setUpHost();
  const listener = jest.fn();
  host.subscribeToVisibility(listener);

  module.emit('onVisibilityChange', { instanceId: INSTANCE_ID + 1, isVisible: true });
  module.emit('onVisibilityChange', { instanceId: INSTANCE_ID, isVisible: false });

  expect(listener.mock.calls).toEqual([[false]]);
});
