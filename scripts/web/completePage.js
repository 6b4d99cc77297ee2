import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import app from '../../app.config.js';

const MANIFEST = {
  id: '/app/',
  name: app.name,
  description: app.description,
  start_url: '/app/',
  scope: '/app',
  display: 'standalone',
  background_color: app.backgroundColor,
  theme_color: app.backgroundColor,
  icons: ['any', 'maskable'].map((purpose) => ({
    src: '/icon.png',
    sizes: '1024x1024',
    type: 'image/png',
    purpose,
  })),
};

const HEAD = `
<style>
  html { background: ${app.backgroundColor}; color-scheme: dark; }
  #root:empty::after { content: '${app.name}'; margin: auto; font: 800 32px system-ui, sans-serif; }
</style>
<link rel="manifest" href="/app.webmanifest">
<link rel="apple-touch-icon" href="/icon.png">
<meta name="service-worker" content="/service-worker.js">
`;

/** Gives Expo's page a splash for before any script runs, and makes it installable and aware of its service worker. */
export async function completePage(folder) {
  const page = path.join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${HEAD}</head>`));
  await writeFile(path.join(folder, 'app.webmanifest'), JSON.stringify(MANIFEST));
  await copyFile(path.join(import.meta.dirname, '../..', app.icon), path.join(folder, 'icon.png'));
}
