import { EntitlementsModule } from '../../modules/entitlements/index.js';
import { PluginHostModule } from '../../modules/plugin-host/index.js';
import { createCommonServices } from './createCommonServices.js';
import { createSharedEntitlements } from './entitlements.js';
import { writeExportFile } from './exportFile.js';
import { createPluginFiles, createPluginHost } from './pluginHost.js';

/**
 * Returns the native services of one plug-in editor. The host owns audio output, MIDI devices, the
 * computer keyboard and the screen, so there is no service for those.
 */
export function createAudioUnitServices(instanceId) {
  const commonServices = createCommonServices(instanceId);
  return {
    ...commonServices,
    entitlements: createSharedEntitlements(EntitlementsModule, commonServices.syncDirectory),
    files: createPluginFiles(PluginHostModule, instanceId, { writeExportFile }),
    host: createPluginHost(PluginHostModule, instanceId),
  };
}
