import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createFakeDevice } from './fakeDevice';
import { flushPromises, seedDevice } from './startStores';

// Long enough for a screen transition and for a list to render its next batch.
const SETTLE_MS = 400;

/** Lets promises run and `durationMs` of fake time pass. The test must use fake timers. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushPromises);
}

export async function launchApp(device) {
  render(<App services={device.createServices()} />);
  await advanceTime();
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  return launchApp(device);
}

/** Launches the app on a new device that `seedDevice` prepared with `seed`. */
export async function launchSeededApp(seed, deviceOptions) {
  return launchApp(await seedDevice(createFakeDevice(deviceOptions), seed));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** Presses the one control with the accessible `name` on the visible screen. */
export function pressControl(name, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
