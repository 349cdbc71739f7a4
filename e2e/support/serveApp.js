// Serves an exported single-page build. `expo serve` responds with 404 to every route except "/".
// Usage: node e2e/support/serveApp.js <build directory> <port>
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const HOST = '127.0.0.1';
const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

const [buildDirectory, port] = process.argv.slice(2);

function resolveFile(requestUrl) {
  // URL parsing removes ".." segments, so the path stays inside `buildDirectory`.
  const { pathname } = new URL(requestUrl, `http://${HOST}`);
  const filePath = path.join(buildDirectory, pathname);
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(buildDirectory, 'index.html');
}

function handleRequest(request, response) {
  const filePath = resolveFile(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  fs.createReadStream(filePath).pipe(response);
}

http.createServer(handleRequest).listen(Number(port), HOST);
