import { notFound } from '@brunoise/core/contract/errors';
import { Router } from 'express';
import type { Settings } from '../settings';

/** An Android app presents its signing certificate as its origin. An iOS app presents the site's. */
export function androidOrigins({ ANDROID_CERT_SHA256 }: Settings): string[] {
  return ANDROID_CERT_SHA256.map((fingerprint) => {
    const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${digest.toString('base64url')}`;
  });
}

/** The files by which this domain lets the phone apps use its passkeys and open its invite links. */
export function vouchForApps({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings): Router {
  const router = Router();
  if (APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({
        applinks: { details: [{ appIDs: apps, components: [{ '/': '/join' }] }] },
        webcredentials: { apps },
      });
    });
  }
  if (ANDROID_CERT_SHA256.length > 0) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
          },
        },
      ]);
    });
  }
  // Or the web app's page would answer in their place.
  return router.use(() => {
    throw notFound('file');
  });
}
