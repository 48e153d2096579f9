/** Resolves to the first state of the zustand `store` that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
