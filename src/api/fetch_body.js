import {TimeoutError} from '../utils/errors';

/** Google Fonts sends one complete TTF per face to this user agent. */
const HEADERS = {'User-Agent': 'Mozilla/5.0'};

/**
 * Returns readBody(response). Throws on an HTTP error, and throws TimeoutError
 * unless the whole body arrives within timeoutMs.
 */
export async function fetchBody(url, {timeoutMs, readBody}) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      headers: HEADERS,
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new Error(`GET ${url} returned HTTP ${response.status}`);
    }
    return await readBody(response);
  } catch (error) {
    if (controller.signal.aborted) {
      throw new TimeoutError(`GET ${url} exceeded timeoutMs ${timeoutMs}`, {
        cause: error,
      });
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
