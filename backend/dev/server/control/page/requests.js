/** @typedef {(method: string, path: string, body?: object) => Promise<void>} SendRequest */

/**
 * Returns the JSON body of the response, or throws with the server's message.
 * @param {string} path
 * @param {RequestInit} [options]
 */
export async function fetchJson(path, options) {
  const response = await fetch(path, options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}
