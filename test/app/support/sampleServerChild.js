import { publishLiveSchedule } from '../../../dev/seed/live.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ samples: true });
process.on('disconnect', server.close);
await publishLiveSchedule(server.context);
process.send(server.url);
