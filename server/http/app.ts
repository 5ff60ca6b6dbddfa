import compression from 'compression';
import express, { type Express } from 'express';
import { handlers } from '../features';
import type { Services } from '../services';
import { createApi } from './api';
import { replyWithError } from './errors';
import { secure } from './security';
import { serveWebApp } from './web';

export function createApp(services: Services, webRoot?: string): Express {
  const app = express();
  app.set('etag', false);
  secure(app, services.settings);
  app.use(compression());
  app.use('/api', createApi(services, handlers));
  if (webRoot) app.use(serveWebApp(webRoot));
  app.use(replyWithError(services.log));
  return app;
}
