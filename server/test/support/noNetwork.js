// Preloaded into every process of a test: any connection, lookup or datagram fails, and is written down.
import dgram from 'node:dgram';
import dns from 'node:dns';
import { appendFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { Socket } from 'node:net';

const note = (line) => appendFileSync(process.env.NETWORK_LOG, `${line}\n`);

for (const [owner, method] of [
  [Socket.prototype, 'connect'],
  [dgram.Socket.prototype, 'send'],
  [dns, 'lookup'],
  [dns, 'resolve'],
  [dns.promises, 'lookup'],
  [dns.promises, 'resolve'],
]) {
  owner[method] = () => {
    note(method);
    throw new Error(`${method}: there is no network`);
  };
}
syncBuiltinESMExports();
note('guarded');
