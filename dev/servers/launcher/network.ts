import { once } from 'node:events';
import { createServer } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

/** In order of likelihood: VPNs tend to use 10/8, and container bridges 172.16/12. */
const LAN_ADDRESS_PREFIXES = ['192.168.', '10.', ''];

/** `variableName` is the environment variable that selects another port. */
export async function assertPortAvailable(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(
      `Port ${port} is in use. Stop the process that holds it, or set ${variableName} to a free port.`,
      { cause },
    );
  });
  await once(probe.close(), 'close');
}

/** Returns the IPv4 address at which a phone on the same network reaches this machine. */
export function findLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const addresses = Object.values(interfaces)
    .flatMap((assignments = []) => assignments)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const [lanAddress] = LAN_ADDRESS_PREFIXES.flatMap((prefix) =>
    addresses.filter((address) => address.startsWith(prefix)),
  );
  if (!lanAddress) {
    throw new Error("This machine has no LAN address. Join the phone's network, or set LAN_HOST.");
  }
  return lanAddress;
}
