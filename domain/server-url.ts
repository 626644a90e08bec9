export type ServerUrlError = 'empty' | 'insecure' | 'credentials' | 'invalid';

// `URL` is not used: Node, React Native and Expo each implement it, and they accept different hosts.
const URL_PATTERN = /^(?:(https?):\/\/)?([^/?#\s]+)([^?#\s]*)(?:[?#]\S*)?$/i;
const AUTHORITY_PATTERN = /^(\[[0-9a-f:.]+\]|[^:]+?)\.?(?::(\d+))?$/;
const LABEL_PATTERN = /^[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;
const PATH_PATTERN = /^(?:\/(?:[\w.~+,=:@-]|%[0-9a-f]{2})+)*$/i;
const ENDPOINT_SUFFIX_PATTERN = /(?:\/+__(?:down|up))?\/*$/i;
const DEFAULT_PORT = 443;
const MAX_PORT = 65_535;

/** Removes leading zeros, which a resolver would read as octal. */
function parseIpv4Address(host: string): string | null {
  if (!/^\d+(?:\.\d+){3}$/.test(host)) return null;
  const octets = host.split('.').map(Number);
  return octets.every((octet) => octet <= 255) ? octets.join('.') : null;
}

function isIpv6Address(address: string): boolean {
  const parts = address.split('::');
  const groups = parts.flatMap((part) => (part ? part.split(':') : []));
  const hasValidGroupCount =
    parts.length === 2 ? groups.length < 8 : parts.length === 1 && groups.length === 8;
  return hasValidGroupCount && groups.every((group) => /^[0-9a-f]{1,4}$/.test(group));
}

function parseHost(host: string, allowsSingleLabel: boolean): string | null {
  if (host.startsWith('[')) return isIpv6Address(host.slice(1, -1)) ? host : null;
  // A top-level domain is never numeric.
  if (/(?:^|\.)\d+$/.test(host)) return parseIpv4Address(host);
  const labels = host.split('.');
  if (labels.length === 1 && !allowsSingleLabel) return null;
  return labels.every((label) => LABEL_PATTERN.test(label)) ? host : null;
}

/** Normalizes a typed or pasted server address to an `https://` base URL without a trailing slash. */
export function parseServerUrl(text: string): { url: string } | { error: ServerUrlError } {
  const trimmedText = text.trim();
  if (!trimmedText) return { error: 'empty' };

  const [, scheme, authority = '', path = ''] = URL_PATTERN.exec(trimmedText) ?? [];
  if (scheme?.toLowerCase() === 'http') return { error: 'insecure' };
  if (authority.includes('@')) return { error: 'credentials' };

  const [, hostText = '', portText] = AUTHORITY_PATTERN.exec(authority.toLowerCase()) ?? [];
  // A single word is a host name only when a scheme or a port marks it as one.
  const host = parseHost(hostText, Boolean(scheme || portText));
  const port = Number(portText ?? DEFAULT_PORT);
  const basePath = path.replace(ENDPOINT_SUFFIX_PATTERN, '');
  if (!host || port < 1 || port > MAX_PORT || !PATH_PATTERN.test(basePath)) return { error: 'invalid' };

  return { url: `https://${host}${port === DEFAULT_PORT ? '' : `:${port}`}${basePath}` };
}
