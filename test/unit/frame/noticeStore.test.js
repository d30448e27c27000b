import { createNoticeStore } from '../../../src/stores/noticeStore.js';

jest.useFakeTimers();

test('dismisses a notice by itself', () => {
  const store = createNoticeStore();

  store.getState().showNotice({ message: 'Saved' });
  jest.advanceTimersByTime(4000);

  expect(store.getState().notice).toBeNull();
});

test.each([{ tone: 'error' }, { actionLabel: 'Undo', onAction: () => {} }])(
  'shows a notice with %j for longer',
  (options) => {
    const store = createNoticeStore();

    store.getState().showNotice({ message: 'Deleted', ...options });
    jest.advanceTimersByTime(7000);

    expect(store.getState().notice.message).toBe('Deleted');
  }
);

test('gives a notice that replaces another its full time', () => {
  const store = createNoticeStore();
  store.getState().showNotice({ message: 'First' });
  jest.advanceTimersByTime(3000);

  store.getState().showNotice({ message: 'Second' });
  jest.advanceTimersByTime(3000);

  expect(store.getState().notice.message).toBe('Second');
});
