import AsyncStorage from '@react-native-async-storage/async-storage';

/** Creates the string store behind all records. */
export function createKeyValueStore() {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),

    /** Resolves to one value per key, in the order of `keys`; null for an absent key. */
    async getValues(keys) {
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    },

    // AsyncStorage rejects an empty batch.
    async setValues(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },

    async removeValues(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
