import { resolveConfig } from '@vouchline/domain/config';
import { collections } from '../lib/collections.js';
import { findDocument } from '../lib/documents.js';

export const configReference = collections.config.doc('platform');

export async function loadConfig(reader, currency) {
  return resolveConfig(await findDocument(reader, configReference), currency);
}
