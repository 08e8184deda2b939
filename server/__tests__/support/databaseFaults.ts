import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { withDatabase } from '../../src/database/connection.js';

export async function executeSql(databaseUrl: string, statement: string) {
  const result = await withDatabase(databaseUrl, database => database.execute(sql.raw(statement)));
  return result.rows;
}

/** Blocks inserts while `operation` runs. */
export function withFeedbackTableLocked<Result>(
  databaseUrl: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return withDatabase(databaseUrl, database =>
    database.transaction(async transaction => {
      await transaction.execute(sql`lock table feedback`);
      return operation();
    }),
  );
}

export async function waitForBlockedInsert(databaseUrl: string): Promise<void> {
  const statement = `select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => executeSql(databaseUrl, statement), { timeout: 5000 }).toHaveLength(1);
}

/** A TCP proxy to PostgreSQL that causes outages without affecting the shared cluster. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isForwarding = true;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', data => isForwarding && destination.write(data));
    source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
  }

  const proxy = createServer(client => {
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;

  function stop() {
    proxy.close();
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(stop);

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));
  return {
    url: url.href,
    stop,
    restart: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
    setForwarding: (value: boolean) => {
      isForwarding = value;
    },
  };
}
