import '@/shell/memberScripts';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createServices } from '@/shell/createServices';
import { App } from '../App';
import { MailPreview } from './standIns/MailPreview';
import { createMyzoneStub } from './standIns/myzoneStub';
import { createSandboxBilling } from './standIns/sandboxBilling';

const services = createServices({
  billing: createSandboxBilling(),
  myzone: createMyzoneStub(),
  MailPreview,
});

registerRootComponent(() => createElement(App, { services }));
