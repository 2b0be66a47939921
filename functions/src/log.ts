import * as logger from 'firebase-functions/logger';

/** Logs an error's kind and place. Its message stays out: it may quote an address or a letter. */
export function logFailure(what: string, error: unknown) {
  const details = error instanceof Error && {
    kind: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at ')),
  };
  logger.error(what, { ...details });
}
