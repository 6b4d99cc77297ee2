import { listOf } from '@fourte/rules/basics/text';
import { slug } from '@fourte/rules/schemas/fields';
import { InvalidArgumentError } from 'commander';
import { findRunning } from '../features/content/changes.js';
import { CONTENT_KINDS, KIND_NAMES, kindNamed } from '../features/content/kinds.js';
import { findUsers, reinstate, withdraw } from '../features/content/withdrawals.js';
import { parsedBy, withContext } from './commandParts.js';
import { describeRunning, tableOf, timeIn, titleOf } from './output.js';

function kindArgument(kinds) {
  const choices = listOf(
    kinds.map((kind) => KIND_NAMES[kind].replace(' ', '-')),
    'or',
  );
  function parse(word) {
    if (!kinds.includes(kindNamed(word))) throw new InvalidArgumentError(`Choose ${choices}.`);
    return kindNamed(word);
  }
  return ['<kind>', choices, parse];
}

const ANY_KIND = kindArgument(Object.keys(CONTENT_KINDS));
// A move is part of its classes' videos, so it goes only with them.
const WITHDRAWABLE_KIND = kindArgument([
  'classes',
  'programs',
  'recipes',
  'guides',
  'mealPlans',
  'liveSessions',
]);
const ID = ['<id>', 'as "list" shows it', parsedBy(slug)];

function stateOf({ settings, now }, { withdrawnAt, replacementId, startsAt, publishedAt }) {
  if (withdrawnAt) return replacementId ? `Withdrawn, replaced by ${replacementId}` : 'Withdrawn';
  if (startsAt) return timeIn(settings, startsAt);
  return publishedAt > now() ? `Comes out ${timeIn(settings, publishedAt)}` : 'Published';
}

async function list(context, kind) {
  const rows = await context.db[CONTENT_KINDS[kind].model].unscoped().findAll({
    attributes: { exclude: ['moves'] },
    order: [kind === 'liveSessions' ? 'startsAt' : 'id'],
    paranoid: false,
    raw: true,
  });
  if (rows.length === 0) return `No ${KIND_NAMES[kind]} has been imported.`;
  return tableOf([
    ['Id', 'Title', 'State'],
    ...rows.map((row) => [row.id, titleOf(row), stateOf(context, row)]),
  ]);
}

async function describeUsers(context, kind, row) {
  if (kind === 'programs') return (await findRunning(context, [row.get()])).map(describeRunning);
  const users = await findUsers(context, kind, [row.id]);
  if (users.length === 0) return [];
  const names = listOf(users.map(({ id }) => id));
  if (kind === 'recipes') return [`It is left out of ${names}.`];
  return [
    row.replacementId
      ? `In ${names}, ${row.replacementId} takes its place.`
      : `In ${names}, members now choose another class for its day. --replacement names one for them.`,
    ...(await findRunning(context, users)).map(describeRunning),
  ];
}

async function runWithdraw(context, kind, id, { replacement }) {
  const row = await withdraw(context, kind, id, replacement);
  return [
    `"${titleOf(row)}" is withdrawn. To undo: reinstate ${KIND_NAMES[kind].replace(' ', '-')} ${id}`,
    ...(await describeUsers(context, kind, row)),
  ].join('\n');
}

async function runReinstate(context, kind, id) {
  return `"${titleOf(await reinstate(context, kind, id))}" is back.`;
}

export function addCatalogCommands(program) {
  program
    .command('list')
    .description('list what is imported of one kind')
    .argument(...ANY_KIND)
    .action(withContext(list));
  program
    .command('withdraw')
    .description('take something away from members; their history keeps it')
    .argument(...WITHDRAWABLE_KIND)
    .argument(...ID)
    .option('--replacement <class-id>', 'the class that programs play in its place', parsedBy(slug))
    .action(withContext(runWithdraw));
  program
    .command('reinstate')
    .description('give members back what was withdrawn')
    .argument(...WITHDRAWABLE_KIND)
    .argument(...ID)
    .action(withContext(runReinstate));
}
