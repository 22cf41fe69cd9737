import { Presets, SingleBar } from 'cli-progress';
import type { Progress } from '../pipeline/build';
import { describeFault, InputError, type Report } from '../pipeline/faults';

/** Runs a command. A bad input, option or path ends it with a message; a bug ends it with a stack. */
export function runCommand(main: () => Promise<void> | void): void {
  // The reader of a pipe, such as `head`, may leave early.
  process.stdout.on('error', () => process.exit());
  Promise.resolve()
    .then(main)
    .catch((error: NodeJS.ErrnoException) => {
      const expected =
        error instanceof InputError || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS');
      console.error(expected ? error.message : error);
      process.exitCode = 1;
    });
}

export const logSkipped: Report = (place, cause) => console.error(`${describeFault(place, cause)} (skipped)`);

export async function withProgress<T>(work: (progress: Progress) => Promise<T>): Promise<T> {
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', noTTYOutput: true, notTTYSchedule: 5000 },
    Presets.shades_classic,
  );
  let shown = 'Reading the lexicon';
  bar.start(1, 0, { step: shown });
  try {
    const result = await work((step, fraction) => {
      bar.update(fraction, { step });
      if (step !== shown) bar.render();
      shown = step;
    });
    bar.update(1, { step: 'Done' });
    return result;
  } finally {
    bar.stop();
  }
}
