import { createFakeContent } from '../../../dev/fakeContent';
import { createNetworkStore } from './networkStore';

test('reads the initial state', async () => {
  const network = createNetworkStore(createFakeContent({ isOffline: true }));

  await network.refresh();

  expect(network.getState().isConnected).toBe(false);
});

test('allows requests when the system gives no answer', async () => {
  const { networkMonitor } = createFakeContent({ isOffline: true });
  const network = createNetworkStore({ networkMonitor });
  await network.refresh();
  networkMonitor.checkConnection = () => Promise.reject(new Error('Unavailable'));

  await network.refresh();

  expect(network.getState().isConnected).toBe(true);
});

test('prefers a change reported during a check to the result of that check', async () => {
  const { networkMonitor, setSwitches } = createFakeContent({ isOffline: true });
  const network = createNetworkStore({ networkMonitor });
  network.watch();

  const check = network.refresh();
  setSwitches({ isOffline: false });
  await check;

  expect(network.getState().isConnected).toBe(true);
});

test('does not notify subscribers of an unchanged state', async () => {
  const network = createNetworkStore(createFakeContent());
  const listener = jest.fn();
  network.subscribe(listener);

  await network.refresh();

  expect(listener).not.toHaveBeenCalled();
});
