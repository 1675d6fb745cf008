import { z } from 'zod';

/** Ids are keys of plain objects, where a name such as "constructor" would find a built-in. */
export function createIdSchema(pattern) {
  return z
    .string()
    .regex(pattern)
    .refine((id) => !(id in Object.prototype), 'expected an id that is not an Object property');
}
