import { randomUUID } from 'expo-crypto';

/** Returns a UUID. A form keeps one (`useState(createId)`) so that a retried create is idempotent. */
export function createId(): string {
  return randomUUID();
}
