import { Command } from 'commander';
import { runCommand } from '../lifecycle.js';
import { addConfirmCommand } from './confirmCommand.js';
import { addImportCommand } from './importCommand.js';
import { addLiveCommands } from './liveCommands.js';
import { addModerationCommands } from './moderationCommands.js';
import { addPlanCommands } from './planCommands.js';

const program = new Command('npm run admin --')
  .description('The instructor’s commands. A running server follows them at once.')
  .addHelpText('after', '\nSettings come from the environment or .env. See docs/publishing.md.')
  .showHelpAfterError('Add --help to see how to use it.');

addImportCommand(program);
addLiveCommands(program);
addModerationCommands(program);
addPlanCommands(program);
addConfirmCommand(program);

await runCommand(() => program.parseAsync());
