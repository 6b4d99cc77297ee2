import { buildWebApp } from './exportApp.js';

await buildWebApp();
console.log('The web app is in dist/.');
