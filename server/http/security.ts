import type { Express } from 'express';
import helmet from 'helmet';
import { vouchForApps } from '../auth/phoneApps';
import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";
/** Picked, shrunk and queued photos live at these until they are uploaded. */
const LOCAL_FILES = ['blob:', 'data:'];

const directives = {
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  // React Native for Web writes its styles into the page, and printed pages carry their own.
  styleSrc: [SELF, "'unsafe-inline'"],
  fontSrc: [SELF],
  imgSrc: [SELF, ...LOCAL_FILES],
  connectSrc: [SELF, ...LOCAL_FILES],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

/** What stands before every route: whom the server believes, and what it lets clients do. */
export function secure(app: Express, settings: Settings): void {
  app.set('trust proxy', settings.TRUST_PROXY);
  app.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives },
      xFrameOptions: { action: 'deny' },
    }),
  );
  app.use('/.well-known', vouchForApps(settings));
}
