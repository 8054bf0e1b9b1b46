export function formatAddress({ ip, port }) {
  return `${ip}:${port}`;
}

export function hasSameAddress(first, second) {
  return first.ip === second.ip && first.port === second.port;
}
