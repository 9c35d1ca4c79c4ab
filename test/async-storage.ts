/** AsyncStorage in memory, with a quota. Use it as: `jest.mock('@react-native-async-storage/async-storage', …)`. */
export const stored = new Map<string, string>();
export const quota = { characters: Infinity };

export const usedCharacters = () =>
  [...stored].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

export default {
  async setItem(key: string, text: string) {
    if (quota.characters < Infinity && usedCharacters() + key.length + text.length > quota.characters)
      throw new Error('Quota exceeded');
    stored.set(key, text);
  },
  getItem: async (key: string) => stored.get(key) ?? null,
  removeItem: async (key: string) => void stored.delete(key),
  multiRemove: async (keys: string[]) => keys.forEach((key) => stored.delete(key)),
  multiGet: async (keys: string[]) => keys.map((key) => [key, stored.get(key) ?? null]),
  getAllKeys: async () => [...stored.keys()],
};
