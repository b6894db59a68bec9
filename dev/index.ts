import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createServices } from '@/services/createServices';

import { fakeTelemetry } from './fakeTelemetry';

const services = { ...createServices(), telemetry: fakeTelemetry };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
