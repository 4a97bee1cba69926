export const NWS_API = 'https://api.weather.gov';

/** Throws a reason fit for /health, where JSON's own error would quote the page. */
export function parseReply(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Error('api.weather.gov sent something other than JSON');
  }
}
