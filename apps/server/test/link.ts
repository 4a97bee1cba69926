import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback cable to a test's database, which the test can cut or silence. Connect to `url`. */
export async function testLink(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const held = [];
  let [isCut, bytesLeft] = [false, Infinity];

  function carry(from, to) {
    sockets.add(from);
    const whenClear = (pass) => (bytesLeft > 0 ? pass() : held.push(pass));
    from.on('data', (bytes) => {
      const passing = Math.min(bytesLeft, bytes.length);
      to.write(bytes.subarray(0, passing));
      bytesLeft -= passing;
      if (passing < bytes.length) held.push(() => to.write(bytes.subarray(passing)));
    });
    from.on('error', () => {});
    from.on('close', () => sockets.delete(from) && whenClear(() => to.end()));
  }
  const server = createServer({ noDelay: true }, (client) => {
    if (isCut) return void client.resetAndDestroy();
    const database = connect({ port: Number(target.port), host: target.hostname, noDelay: true });
    carry(client, database);
    carry(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => server.close() && cut());
  return {
    url: Object.assign(new URL(target), { port: server.address().port }).href,
    cut,
    /** Carries this many more bytes, and then nothing either way. */
    hangAfter: (bytes) => void (bytesLeft = bytes),
    mend() {
      [isCut, bytesLeft] = [false, Infinity];
      for (const pass of held.splice(0)) pass();
    },
  };
}
