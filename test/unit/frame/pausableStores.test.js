import { createStore } from 'zustand/vanilla';
import { createPausableStores } from '../../../src/stores/pausableStores.js';

function subscribeToCounter() {
  const counter = createStore(() => ({ count: 0 }));
  const { stores, setPaused } = createPausableStores({ counter });
  const listener = jest.fn();
  return { counter, setPaused, listener, unsubscribe: stores.counter.subscribe(listener) };
}

test('passes on a change while it is not paused', () => {
  const { counter, listener } = subscribeToCounter();

  counter.setState({ count: 1 });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies once on resuming for all changes made while paused', () => {
  const { counter, setPaused, listener } = subscribeToCounter();
  setPaused(true);
  counter.setState({ count: 1 });
  counter.setState({ count: 2 });
  expect(listener).not.toHaveBeenCalled();

  setPaused(false);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify a listener that unsubscribed while paused', () => {
  const { counter, setPaused, listener, unsubscribe } = subscribeToCounter();
  setPaused(true);
  counter.setState({ count: 1 });

  unsubscribe();
  setPaused(false);

  expect(listener).not.toHaveBeenCalled();
});
