import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createServices } from '@/services/createServices';

const services = createServices();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
