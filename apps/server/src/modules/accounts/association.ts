import { APP_ID, LINKED_PATHS } from '@fullchair/domain';
import type { Pages } from '../../platform/pages';
import { buildAppUrl } from '../../platform/settings';
import type { Settings } from '../../platform/settings';

/** An Android app proves itself by its signing certificate, in place of a web origin. */
export function getRelyingParty(settings: Settings): { rpID: string; origins: string[] } {
  const androidApps = settings.ANDROID_CERT_SHA256.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    rpID: new URL(buildAppUrl(settings)).hostname,
    origins: [buildAppUrl(settings), ...androidApps],
  };
}

/** What phones read before they trust the app with this domain's passkeys and links. */
export const associationPages: Pages = (app, { settings }) => {
  const apps = settings.APPLE_TEAM_ID ? [`${settings.APPLE_TEAM_ID}.${APP_ID}`] : [];
  app.get('/.well-known/apple-app-site-association', async () => ({
    webcredentials: { apps },
    applinks: {
      details: [{ appIDs: apps, components: LINKED_PATHS.map((path) => ({ '/': `${path}*` })) }],
    },
  }));
  app.get('/.well-known/assetlinks.json', async () => [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: settings.ANDROID_CERT_SHA256,
      },
    },
  ]);
};
