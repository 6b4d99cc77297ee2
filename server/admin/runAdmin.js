import { Command } from 'commander';
import { runCommand } from '../lifecycle.js';
import { addCatalogCommands } from './catalogCommands.js';
import { addImportCommands } from './importCommands.js';
import { addLiveCommands } from './liveCommands.js';
import { addMemberCommands } from './memberCommands.js';
import { addModerationCommands } from './moderationCommands.js';
import { addPlanCommands } from './planCommands.js';
import { addServerCommands } from './serverCommands.js';

/** Runs the command that this process was given. Its context is built from `readParts(variables)`. */
export function runAdmin(name, readParts) {
  const program = Object.assign(new Command(name), { readParts })
    .description('The instructor’s commands. A running server follows them at once.')
    .addHelpText('after', '\nSettings come from the environment or .env. See docs/publishing.md.')
    .showHelpAfterError('Add --help to see how to use it.');

  addImportCommands(program);
  addCatalogCommands(program);
  addLiveCommands(program);
  addModerationCommands(program);
  addMemberCommands(program);
  addPlanCommands(program);
  addServerCommands(program);

  return runCommand(() => program.parseAsync());
}
