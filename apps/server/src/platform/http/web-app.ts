import fastifyStatic from '@fastify/static';
import { Problem } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import { sendProblem } from './errors';

// Expo names these files by a hash of their content.
const HASHED_FILE = /[.-][0-9a-f]{32}\.\w+(\.(gz|br))?$/;
const NOT_A_SCREEN = /^\/api(\/|$)|\.\w+$/;

const PAGE_HEADERS = {
  'content-security-policy':
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; " +
    "img-src 'self' data: blob:; media-src 'self' data: blob:; connect-src 'self' data: blob:; " +
    "base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/** Serves the staff app. Its screens have addresses of their own, all answered by the one page. */
export async function serveWebApp(app: FastifyInstance, webRoot: string | undefined) {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const lifetime = HASHED_FILE.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache';
        response.setHeader('cache-control', lifetime);
        for (const [name, value] of Object.entries(PAGE_HEADERS)) response.setHeader(name, value);
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = webRoot && request.method === 'GET' && !NOT_A_SCREEN.test(path);
    return isScreen ? reply.sendFile('index.html') : sendProblem(reply, new Problem('not_found'));
  });
}
