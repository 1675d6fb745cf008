import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createContentClient } from './src/services/contentClient';
import { createServices } from './src/services/createServices';

const contentClient = createContentClient({ baseUrl: process.env.EXPO_PUBLIC_CONTENT_URL });
const services = createServices(contentClient);

registerRootComponent(() => <App services={services} />);
