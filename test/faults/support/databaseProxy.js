import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

function getConnectOptions(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
}

/** Forwards a loopback port to the test database, so that faults affect only its clients. */
export async function startDatabaseProxy(databaseUrl) {
  const links = [];
  let isRefusing = false;
  let refusalCount = 0;

  function forwardData(link, source, destination) {
    source.on('data', chunk => {
      if (!link.isHalfOpen) {
        destination.write(chunk);
      }
    });
    source.on('close', () => {
      if (!link.isHalfOpen) {
        destination.end();
      }
    });
    source.on('error', () => source.destroy());
  }

  const server = createServer({ noDelay: true }, client => {
    if (isRefusing) {
      refusalCount += 1;
      client.destroy();
      return;
    }
    const upstream = connect(getConnectOptions(databaseUrl));
    const link = { sockets: [client, upstream], isHalfOpen: false };
    links.push(link);
    forwardData(link, client, upstream);
    forwardData(link, upstream, client);
    // An abandoned half-open connection would still count toward max_connections.
    client.on('close', () => upstream.end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function destroyConnections() {
    links.flatMap(link => link.sockets).forEach(socket => socket.destroy());
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    /** The open connections discard all data from now on. New ones work. */
    makeConnectionsHalfOpen() {
      links.forEach(link => {
        link.isHalfOpen = true;
      });
    },
    startOutage() {
      isRefusing = true;
      refusalCount = 0;
      destroyConnections();
    },
    countRefusals: () => refusalCount,
    endOutage() {
      isRefusing = false;
    },
    async close() {
      destroyConnections();
      await once(server.close(), 'close');
    },
  };
}
