import { createHash } from 'node:crypto';
import dns from 'node:dns';
import { parseHost } from '../src/common/input/server.js';
import { DEFAULT_PORTS } from '../src/common/transport/transports.js';

/** The same id at every start, so that history and the selection keep their meaning. */
const idOf = (server) =>
  createHash('sha256')
    .update(`system ${server}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

export function systemResolvers(servers = dns.getServers()) {
  return servers.map((server) => {
    const { address, port = DEFAULT_PORTS.udp } = parseHost(server);
    const ports = { ...DEFAULT_PORTS, udp: port, tcp: port };
    return {
      id: idOf(server),
      name: `System (${server})`,
      kind: 'system',
      addresses: [address],
      ports,
      transports: ['udp', 'tcp'],
    };
  });
}
