import { customAlphabet } from 'nanoid/non-secure';

/** Returns a random id that is also a valid name on a case-insensitive file system. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
