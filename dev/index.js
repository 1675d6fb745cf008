import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { NativeModules, Platform } from 'react-native';

import { App } from '../src/App';
import { createContentClient } from '../src/services/contentClient';
import { createServices } from '../src/services/createServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeContent } from './fakeContent';

const isBrowser = Platform.OS === 'web';

// A browser would drag a card's picture instead of letting the deck follow the mouse.
if (isBrowser) document.addEventListener('dragstart', (event) => event.preventDefault());

// The service runs on the computer that serves the bundle. A static export of the preview, as the
// end-to-end tests use, has no port of its own for it and shares the service's origin.
function getContentUrl() {
  const url = new URL(
    isBrowser ? window.location.href : NativeModules.SourceCode.getConstants().scriptURL,
  );
  const port = process.env.EXPO_PUBLIC_CONTENT_PORT;
  return port ? `http://${url.hostname}:${port}` : url.origin;
}

async function createDevelopmentServices() {
  const createPlatformServices = isBrowser ? createBrowserServices : createServices;
  const fakeSwitches = process.env.EXPO_PUBLIC_FAKE_SWITCHES;
  if (!fakeSwitches)
    return createPlatformServices(createContentClient({ baseUrl: getContentUrl() }));

  const { contentClient, networkMonitor, setSwitches } = createFakeContent(
    JSON.parse(fakeSwitches),
  );
  globalThis.setFakeSwitches = setSwitches;
  return { ...(await createPlatformServices(contentClient)), networkMonitor };
}

const servicesPromise = createDevelopmentServices();

function DevelopmentApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
