import { Fault } from '../Fault';

export const SETTINGS_HELP = `
Settings, from the environment:
  DATABASE_URL  the SQLite file's path (data/companion.db); demo never uses it
  HOST          the address to listen on (127.0.0.1)
  PORT          the port to listen on (4800)`;

export function databasePath(): string {
  const path = process.env.DATABASE_URL || 'data/companion.db';
  // The value is not echoed: a connection URL can hold a password.
  if (/^(\w{2,}:|:memory:)/.test(path))
    throw new Fault("DATABASE_URL must be a SQLite file's path, not a URL.");
  return path;
}

export function listenAddress(): { host: string; port: number } {
  const port = process.env.PORT || '4800';
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new Fault(`PORT must be a number from 0 to 65535, not ${JSON.stringify(port)}.`);
  }
  return { host: process.env.HOST || '127.0.0.1', port: Number(port) };
}
