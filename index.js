import '@/shell/memberScripts';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createServices } from '@/shell/createServices';
import { App } from './App';

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
