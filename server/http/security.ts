import type { Express } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** What stands before every route. */
export function secure(app: Express, _settings: Settings): void {
  app.use(helmet({ contentSecurityPolicy: false }));
}
