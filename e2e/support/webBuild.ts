import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../dev/scripts/paths';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHSPECS = [
  'app',
  'dev',
  'package-lock.json',
  ':!*.test.*',
  ':!*.d.ts',
  ':!app/test',
];
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

function hashSources(): string {
  const sourcePaths = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...SOURCE_PATHSPECS],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  ).split('\0');
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths.filter(Boolean).sort()) {
    const absolutePath = path.join(ROOT_DIRECTORY, sourcePath);
    if (existsSync(absolutePath)) hash.update(sourcePath).update(readFileSync(absolutePath));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export had the same sources. */
export function exportWebBuild(): void {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  console.log('Exporting the web build...');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform=web', '--no-minify', '--max-workers=2'],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  writeFileSync(HASH_PATH, sourceHash);
}

export async function serveWebBuild(): Promise<{ url: string; server: Server }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(OUTPUT_DIRECTORY, path.extname(pathname) ? pathname : 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (content) => response.writeHead(200, { 'Content-Type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
