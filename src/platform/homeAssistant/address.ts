const DEFAULT_HUB_PORT = 8123;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;
const EXPLICIT_PORT_PATTERN = /^https?:\/+[^/?#]*:\d+([/?#]|$)/i;
const BARE_IPV6_PATTERN = /^([\da-f]*:){2,}[\da-f]*$/i;

// Expo's URL has no punycode, so a non-ASCII name would reach the native socket unencoded.
const HOSTNAME_PATTERN = /^(\[[\da-f:]+\]|[\w-]{1,63}(\.[\w-]{1,63})*\.?)$/;

/** Matched against `URL.hostname`, which is lower case and has IP addresses in canonical form. */
const LOCAL_HOSTNAME_PATTERNS = [
  // Single-label names and local domains.
  /^[\w-]+$/,
  /\.(local|lan|home\.arpa)\.?$/,
  // 10/8, 127/8, 172.16/12, 192.168/16 and 169.254/16.
  /^(10|127)(\.\d+){3}$/,
  /^(172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)(\.\d+){2}$/,
  // ::1, fc00::/7 and fe80::/10.
  /^\[::1\]$/,
  /^\[(f[cd][\da-f]{2}|fe[89ab][\da-f]):/,
];

/** Lists the origins that a typed `address` can mean, most likely first; none when it is invalid. */
export function listHubOrigins(address: string): string[] {
  const urlText = addMissingScheme(address.trim());
  const url = parseHttpUrl(urlText);
  if (!url) return [];
  // `URL.port` is also empty for an explicit :80 or :443.
  if (url.port || EXPLICIT_PORT_PATTERN.test(urlText)) return [url.origin];
  const origins = [url.origin, `${url.origin}:${DEFAULT_HUB_PORT}`];
  const isBareLocalHost = !SCHEME_PATTERN.test(address.trim()) && isLocalUrl(urlText);
  return isBareLocalHost ? origins.reverse() : origins;
}

export function isLocalUrl(urlText: string): boolean {
  const url = parseHttpUrl(urlText);
  return url !== null && LOCAL_HOSTNAME_PATTERNS.some((pattern) => pattern.test(url.hostname));
}

export function canSendToken(origin: string): boolean {
  return origin.startsWith('https://') || isLocalUrl(origin);
}

function addMissingScheme(address: string): string {
  if (SCHEME_PATTERN.test(address)) return address;
  const hostAndPath = BARE_IPV6_PATTERN.test(address) ? `[${address}]` : address;
  return isLocalUrl(`http://${hostAndPath}`) ? `http://${hostAndPath}` : `https://${hostAndPath}`;
}

function parseHttpUrl(urlText: string): URL | null {
  if (!URL.canParse(urlText)) return null;
  const url = new URL(urlText);
  const isHttp = url.protocol === 'http:' || url.protocol === 'https:';
  return isHttp && !url.username && HOSTNAME_PATTERN.test(url.hostname) ? url : null;
}
