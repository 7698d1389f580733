import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { exportPreview } from './exportPreview';
import { EXPORT_DIRECTORY } from './paths';

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

async function serveExportedFile(request, response) {
  const { pathname } = new URL(request.url, 'http://127.0.0.1');
  const relativePath = path.normalize(decodeURIComponent(pathname));
  const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : relativePath);
  try {
    const content = await readFile(filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(content);
  } catch {
    response.writeHead(404).end();
  }
}

export default async function setUpPreview() {
  exportPreview();
  const server = createServer(serveExportedFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
