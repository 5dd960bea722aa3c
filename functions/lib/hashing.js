import { createHash, createHmac } from 'node:crypto';

export function computeHash(text) {
  return createHash('sha256').update(text).digest('hex');
}

export function computeHmac(key, text) {
  return createHmac('sha256', key).update(text).digest('hex');
}
