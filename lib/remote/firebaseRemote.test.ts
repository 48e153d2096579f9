import { onSnapshot } from 'firebase/firestore';
import { firebaseRemote } from './firebaseRemote';

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn() }));

/** Starts a listener on a clock whose timers fire immediately and record their delay. */
function startListener() {
  const retryDelays = [];
  const clock = {
    after(delayMs, callback) {
      retryDelays.push(delayMs);
      callback();
    },
  };
  firebaseRemote({}, 'anna', clock).listenTo('users/anna', { next() {} });
  return {
    retryDelays,
    emitSnapshot: (metadata) => onSnapshot.mock.lastCall[2]({ metadata, data: () => ({}) }),
    emitError: () => onSnapshot.mock.lastCall[3](),
  };
}

test('a snapshot from the server resets the retry delay of a listener', () => {
  const { retryDelays, emitSnapshot, emitError } = startListener();
  emitError();
  emitSnapshot({ fromCache: false });
  emitError();
  expect(retryDelays).toEqual([1000, 1000]);
});

test('a snapshot from the cache does not reset the retry delay of a listener', () => {
  const { retryDelays, emitSnapshot, emitError } = startListener();
  emitError();
  emitSnapshot({ fromCache: true });
  emitError();
  expect(retryDelays).toEqual([1000, 2000]);
});
