/**
 * Stand-ins for the native modules, built from their Swift or Kotlin declarations. Each has only
 * the declared functions and events, and throws on arguments that the native side would reject.
 */
import { getModuleDeclarations } from './moduleDeclarations.js';

const KIND_CHECKS = {
  boolean: (value) => typeof value === 'boolean',
  integer: Number.isInteger,
  'integer array': (value) => Array.isArray(value) && value.every(Number.isInteger),
  number: (value) => typeof value === 'number',
  string: (value) => typeof value === 'string',
  Float32Array: (value) => value instanceof Float32Array,
  Int32Array: (value) => value instanceof Int32Array,
  Uint8Array: (value) => value instanceof Uint8Array,
};

/** An emitter with the `addListener` of an Expo module, plus `emit`. */
function createEventSource(eventNames) {
  const listenersByName = new Map(eventNames.map((name) => [name, new Set()]));

  function getListeners(eventName) {
    if (!listenersByName.has(eventName)) {
      throw new Error(`eventName must be one of [${eventNames}], received ${eventName}`);
    }
    return listenersByName.get(eventName);
  }

  return {
    addListener: jest.fn((eventName, listener) => {
      getListeners(eventName).add(listener);
      return { remove: () => getListeners(eventName).delete(listener) };
    }),
    emit: (eventName, event) => getListeners(eventName).forEach((listener) => listener(event)),
  };
}

/** `module.results[name]` is the mock that decides what the declared function `name` returns. */
function createDeclaredModule({ functions, eventNames }) {
  const module = { ...createEventSource(eventNames), results: {} };
  for (const [name, { isAsync, parameterKinds }] of Object.entries(functions)) {
    module.results[name] = jest.fn();
    module[name] = jest.fn((...values) => {
      const hasDeclaredArguments =
        values.length === parameterKinds.length &&
        parameterKinds.every((kind, index) => KIND_CHECKS[kind](values[index]));
      if (!hasDeclaredArguments) {
        throw new Error(`${name} takes (${parameterKinds}), received (${values})`);
      }
      const result = module.results[name](...values);
      return isAsync ? Promise.resolve(result) : result;
    });
  }
  return module;
}

export function createDeclaredModules(platform) {
  return Object.fromEntries(
    Object.values(getModuleDeclarations(platform)).map((declaration) => [
      declaration.name,
      createDeclaredModule(declaration),
    ])
  );
}

export function createFakeAppState() {
  const { addListener, emit } = createEventSource(['change', 'blur']);
  return { addEventListener: addListener, emit };
}
