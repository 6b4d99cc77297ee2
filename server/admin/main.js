import { Command } from 'commander';
import { runCommand } from '../lifecycle.js';
import { addImportCommand } from './importCommand.js';
import { addPlanCommands } from './planCommands.js';

const program = new Command('npm run admin --')
  .description('The instructor’s commands. Each needs DATABASE_URL, and import MEDIA_DIR too.')
  .showHelpAfterError('Add --help to see how to use it.');

addImportCommand(program);
addPlanCommands(program);

await runCommand(() => program.parseAsync());
