/**
 * Implements the part of AsyncStorage that the store uses. As on iOS, a multi-key call changes one
 * key at a time; `onBeforeChange(values)` runs before each change, and may throw to fail it.
 */
export const createMemoryStorage = (pairs = []) => {
  const values = new Map(pairs);

  const changeValue = (key, value) => {
    storage.onBeforeChange?.(values);
    if (value === null) values.delete(key);
    else values.set(key, value);
  };

  const storage = {
    values,
    onBeforeChange: null,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => changeValue(key, value),
    removeItem: async (key) => changeValue(key, null),
    multiSet: async (newPairs) => newPairs.forEach(([key, value]) => changeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => changeValue(key, null)),
  };
  return storage;
};
