import { createLockState, LOCK_TIMEOUT_MS, reduceLockState } from './appLock';

const UNLOCKED = reduceLockState(createLockState(true), { type: 'authenticated' });

/** Applies `[appState, now]` transitions in order. */
const applyTransitions = (initialState, transitions, isEnabled = true) =>
  transitions.reduce(
    (state, [appState, now]) => reduceLockState(state, { type: 'appStateChanged', appState, now, isEnabled }),
    initialState,
  );

const returnAfter = (state, elapsedMs, isEnabled = true) =>
  applyTransitions(
    state,
    [
      ['background', 0],
      ['active', elapsedMs],
    ],
    isEnabled,
  );

test('an enabled lock starts locked', () => {
  expect(createLockState(true).isLocked).toBe(true);
});

test.each([
  [LOCK_TIMEOUT_MS - 1, false],
  [LOCK_TIMEOUT_MS, true],
  [-1, true],
])('after %d ms in the background, isLocked is %s', (elapsedMs, expected) => {
  expect(returnAfter(UNLOCKED, elapsedMs).isLocked).toBe(expected);
});

test('a short absence does not unlock a locked app', () => {
  expect(returnAfter(createLockState(true), 1).isLocked).toBe(true);
});

test('a disabled lock never locks', () => {
  expect(returnAfter(UNLOCKED, LOCK_TIMEOUT_MS, false).isLocked).toBe(false);
});

test('the inactive state is outside the foreground', () => {
  expect(applyTransitions(UNLOCKED, [['inactive', 0]]).isForeground).toBe(false);
});

test('a slow passcode prompt that backgrounds the app does not lock it again', () => {
  const prompting = applyTransitions(createLockState(true), [['background', 0]]);
  const authenticated = reduceLockState(prompting, { type: 'authenticated' });
  expect(applyTransitions(authenticated, [['active', LOCK_TIMEOUT_MS]]).isLocked).toBe(false);
});
