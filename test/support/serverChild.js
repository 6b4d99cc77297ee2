import { serveWebApp } from '@fourte/server/http/webApp';
import { closeOnSignal, runCommand } from '@fourte/server/lifecycle';
import { getOneMessage, sendMessage } from 'execa';
import { createDevServer } from '../../dev/createDevServer.js';
import { DEV_WEB_BUILD } from '../../scripts/exportApp.js';

await runCommand(async () => {
  const { environment, withWebApp } = await getOneMessage();
  const server = await createDevServer(environment, {
    webApp: withWebApp ? serveWebApp(DEV_WEB_BUILD) : [],
  });
  closeOnSignal(server.close);
  await sendMessage('listening');
});
