import path from 'node:path';
import compression from 'compression';
import express from 'express';

// Expo puts a hash of the content in these files' names.
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const setHeaders = (response, file) =>
  response.setHeader(
    'Cache-Control',
    HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

/** Serves the built web app. Any path that is no file's is one of the app's screens. */
export const webApp = (webDir) =>
  express
    .Router()
    .use(compression(), express.static(webDir, { setHeaders, redirect: false }))
    .get('/{*screen}', (request, response, next) => {
      if (path.extname(request.path)) return next();
      return response.sendFile('index.html', {
        root: webDir,
        headers: { 'Cache-Control': 'no-cache' },
      });
    });
