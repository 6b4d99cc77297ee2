import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import app from '../../app.config.js';

/** Writes the two files by which phones learn that the web app's addresses may open the phone app. */
export async function writeAppLinks(folder, { APPLE_TEAM_ID, ANDROID_CERT_SHA256 }) {
  const appleApp = {
    appIDs: [`${APPLE_TEAM_ID}.${app.ios.bundleIdentifier}`],
    components: [{ '/': '/app/*' }],
  };
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: app.android.package,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256?.toUpperCase().split(/[\s,]+/),
    },
  };
  const files = {
    'apple-app-site-association': { applinks: { details: APPLE_TEAM_ID ? [appleApp] : [] } },
    'assetlinks.json': ANDROID_CERT_SHA256 ? [androidApp] : [],
  };
  await mkdir(path.join(folder, '.well-known'), { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(folder, '.well-known', name), JSON.stringify(content));
  }
}
