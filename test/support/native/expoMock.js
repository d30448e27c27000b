import { createDeclaredModules } from './declaredModules.js';

/** Returns `expo` with the app's native modules built from the declarations of the test's platform. */
export function createExpoMock() {
  const expo = jest.requireActual('expo');
  const modules = createDeclaredModules(jest.requireActual('react-native').Platform.OS);
  modules.IncomingFiles.results.takeFiles.mockReturnValue([]);
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => modules[name] ?? expo.requireNativeModule(name),
    requireOptionalNativeModule: (name) => modules[name] ?? expo.requireOptionalNativeModule(name),
  };
}
