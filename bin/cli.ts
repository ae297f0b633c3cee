#!/usr/bin/env node
import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { name, version } from '@/package.json';

const DEFAULT_DATA_DIR = path.join(homedir(), `.${name}`);
const HELP = `Usage: ${name} [options]

Serves the workout planner and its sync server, and prints the address to open.

  --port <number>   Port to listen on (PORT, default 8080)
  --host <address>  Address to listen on (HOST, default 127.0.0.1)
  --data <folder>   Where the server keeps its data (DATA_DIR, default ${DEFAULT_DATA_DIR})
  -v, --version     Print the version
  -h, --help        Print this help

DATABASE_URL, SMTP_URL and the other settings are in ${path.join(__dirname, '..', 'docs', 'server.md')}.`;

async function run(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      host: { type: 'string' },
      data: { type: 'string' },
      version: { type: 'boolean', short: 'v' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  if (values.port) process.env.PORT = values.port;
  if (values.host) process.env.HOST = values.host;
  process.env.DATA_DIR = values.data || process.env.DATA_DIR || DEFAULT_DATA_DIR;
  process.env.WEB_DIR ||= path.join(__dirname, 'web');
  await import('@/server/main');
}

run().catch((error: Error) => {
  console.error(`${error.message}\nSee ${name} --help.`);
  process.exitCode = 1;
});
