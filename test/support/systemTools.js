import { execa } from 'execa';

/** The options of a test that needs a system program. Without it the test is skipped, except in .ci/run. */
export async function needs(program, ...trialOptions) {
  const { failed } = await execa(program, trialOptions, { reject: false });
  if (failed && process.env.NO_SKIPPED_TESTS) throw new Error(`${program} isn’t installed.`);
  return { skip: failed && `${program} isn’t installed` };
}
