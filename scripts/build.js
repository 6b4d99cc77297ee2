import { exportApp } from './exportApp.js';

await exportApp({ output: 'dist' });
console.log('The web app is in dist/.');
