import { PLATFORM_BASE_URL } from '../lib/params.js';

// Dot segments, separators that a server may decode, and whitespace that a URL parser removes.
const UNSAFE_PATH = /\.\.|[\\#\s]|%(2e|2f|5c|25)/i;

/**
 * Returns the `/files/…` path of an absolute URL or a path on the platform, or null for anything
 * else. The path is fetched with the API token, so it must not reach another host or endpoint.
 */
export function parsePlatformFilePath(url) {
  const baseUrl = PLATFORM_BASE_URL.value();
  const path = url.startsWith(baseUrl) ? url.slice(baseUrl.length) : url;
  return /^\/files\/[^/?]/.test(path) && !UNSAFE_PATH.test(path) ? path : null;
}
