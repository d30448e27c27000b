// Serves the output of `npm run export:preview` on loopback. The only argument is the port.
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dev/dist';
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

async function handleRequest(request, response) {
  try {
    // Normalizing an absolute path removes every `..`, so the result stays inside the directory.
    const requestPath = path.posix.normalize(
      decodeURIComponent(new URL(request.url, 'http://127.0.0.1').pathname)
    );
    const filePath = path.join(EXPORT_DIRECTORY, requestPath === '/' ? 'index.html' : requestPath);
    const content = await readFile(filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(content);
  } catch {
    response.writeHead(404).end();
  }
}

createServer(handleRequest).listen(Number(process.argv[2]), '127.0.0.1');
