import path from 'node:path';
import express, { Router } from 'express';

/** Serves the built web app. Its bundles and assets carry a hash in their names, so they keep. */
export function serveWebApp(root: string): Router {
  const router = Router();
  for (const folder of ['_expo', 'assets']) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/${folder}`, express.static(path.join(root, folder), options));
  }
  router.use(express.static(root));
  router.get('/{*route}', (_request, response) => response.sendFile('index.html', { root }));
  return router;
}
