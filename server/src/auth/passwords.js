import { availableParallelism } from 'node:os';
import { Algorithm, hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

const ARGON2_OPTIONS = { algorithm: Algorithm.Argon2id, memoryCost: 19_456, timeCost: 2 };

// Leaves cores, and half of Node's four pool threads, to other requests during a burst of logins.
const limitConcurrency = pLimit(availableParallelism() > 4 ? 2 : 1);

// Keyboards differ in how they encode accented letters, so passwords are compared in NFKC.

export function hashPassword(password) {
  return limitConcurrency(() => hash(password.normalize('NFKC'), ARGON2_OPTIONS));
}

export function verifyPassword(passwordHash, password) {
  return limitConcurrency(() => verify(passwordHash, password.normalize('NFKC')));
}
