export { getRandomValues, randomBytes as getRandomBytes, randomUUID } from 'node:crypto';
