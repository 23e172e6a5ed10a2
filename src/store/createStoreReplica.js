/** Returns a store that dispatches to `store`, and takes over its state only in `syncState()`. */
export const createStoreReplica = (store) => {
  const listeners = new Set();
  let state = store.getState();

  return {
    ...store,

    getState: () => state,

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    syncState: () => {
      if (state === store.getState()) return;
      state = store.getState();
      listeners.forEach((listener) => listener());
    },
  };
};
