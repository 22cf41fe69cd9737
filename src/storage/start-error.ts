export type StartFault = 'diskFull' | 'dictionary' | 'records' | 'newerRecords';

/** A reason why the app cannot start, which the user is told in their language. */
export class StartError extends Error {
  readonly fault: StartFault;

  constructor(fault: StartFault, cause?: unknown) {
    super(`${fault}: ${String(cause)}`, { cause });
    this.fault = fault;
  }
}
