export interface Place {
  file: string;
  line: number;
}

/** Receives a fault that costs only its own row or entry. */
export type Report = (place: Place, cause: string) => void;

export const describeFault = ({ file, line }: Place, cause: string): string => `${file}:${line}: ${cause}`;

/** A fault in a whole input, whose message is all that its user needs. */
export class InputError extends Error {}
