import { isDuplicateKeyError } from '../database/errors.js';

/**
 * Runs `insert` and returns true, or returns false when the client-generated id already exists.
 * Inserting comes before reading, because locking an absent id deadlocks concurrent repeats.
 */
export async function insertIfAbsent(insert) {
  try {
    await insert();
    return true;
  } catch (error) {
    if (isDuplicateKeyError(error)) return false;
    throw error;
  }
}
