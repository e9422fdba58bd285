const STACK_FRAME_PATTERN = /^\s+at /;

/** Keeps only the error's type and stack frames: a message can quote any member data. */
export function scrubError(thrownValue: unknown): Error {
  const error = thrownValue instanceof Error ? thrownValue : new Error();
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const scrubbedError = new Error(error.name);
  scrubbedError.stack = [error.name, ...frames].join('\n');
  return scrubbedError;
}
