const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

/** Serves `rootDirectory` on an ephemeral loopback port. */
async function startStaticServer(rootDirectory) {
  const server = http.createServer(async (request, response) => {
    try {
      const pathname = path.posix.normalize(decodeURIComponent(request.url.split('?')[0]));
      const filePath = path.join(rootDirectory, pathname === '/' ? 'index.html' : pathname);
      const content = await fs.readFile(filePath);
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { startStaticServer };
