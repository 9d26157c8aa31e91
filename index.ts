import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneServices } from './services/phone';
import { bundledMedia } from './services/phone/media';

void preventAutoHideAsync();

const services = createPhoneServices(bundledMedia());

registerRootComponent(() => createElement(App, { services }));
