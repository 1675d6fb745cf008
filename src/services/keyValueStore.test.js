import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryKeyValueStore } from '../../dev/fakes/memoryStores';
import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe.each([
  ['AsyncStorage', createKeyValueStore],
  ['memory', createMemoryKeyValueStore],
])('the key-value store on %s', (name, createStore) => {
  let store;

  beforeEach(async () => {
    store = createStore();
    await store.setValues(Object.entries({ first: '1', second: '2' }));
  });

  test('reads values in the order of the keys, with null for an absent one', async () => {
    expect(await store.getValues(['second', 'absent', 'first'])).toEqual(['2', null, '1']);
  });

  test('replaces a value', async () => {
    await store.setValues([['first', 'ñ😀']]);

    expect(await store.getValues(['first'])).toEqual(['ñ😀']);
  });

  test('lists the keys that remain after a removal', async () => {
    await store.removeValues(['first', 'absent']);

    expect(await store.listKeys()).toEqual(['second']);
  });
});

test('sends no empty batch, which AsyncStorage rejects', async () => {
  await createKeyValueStore().setValues([]);
  await createKeyValueStore().removeValues([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});

test('rejects when AsyncStorage cannot write', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(createKeyValueStore().setValues([['key', '1']])).rejects.toThrow('disk is full');
});
