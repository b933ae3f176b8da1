import { extname } from 'node:path';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];

// react-native-web writes styles inline. Text recognition runs WebAssembly in a worker that it starts from a blob.
const policy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: [SELF],
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, 'blob:'],
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: LOCAL,
    fontSrc: LOCAL,
    connectSrc: LOCAL,
    objectSrc: ["'none'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
});

/** Expo puts a hash of the content into these names, so they never change. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** The app's browser build. A path that names no file is one of the app's screens. */
export function browserBuild(root: string): Router {
  return Router()
    .use(policy)
    .use(
      express.static(root, {
        index: false,
        redirect: false,
        setHeaders: (response, path) =>
          response.setHeader(
            'Cache-Control',
            HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      }),
    )
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) return next();
      // The service worker looks after only what lies below /app/.
      if (request.path === '/' && !request.originalUrl.startsWith(`${request.baseUrl}/`)) {
        return response.redirect(request.baseUrl + request.url);
      }
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    });
}
