import { getSystemErrorMap } from 'node:util';

const CLEARER = { EISDIR: 'a folder, not a file', ENOTFOUND: 'no such host' };

/** A failure's cause in a few words, without the system call and the code that Node puts around it. */
export const inPlainWords = (error) =>
  CLEARER[error.code] ?? getSystemErrorMap().get(error.errno)?.[1] ?? (error.message || error.code);
