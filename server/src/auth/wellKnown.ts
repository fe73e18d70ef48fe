import type { FastifyInstance } from 'fastify';

const ANDROID_PACKAGE = 'fr.galet.app';

/** Tells iOS and Android which apps may use this domain's passkeys. */
export function serveWellKnown(
  app: FastifyInstance,
  apps: { appleAppId: string; androidCertificateFingerprints: string[] },
): void {
  app.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: [apps.appleAppId] },
  }));

  const assetLinks = [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: apps.androidCertificateFingerprints.map(
          fingerprint => hexPairs(fingerprint).join(':'),
        ),
      },
    },
  ];
  app.get('/.well-known/assetlinks.json', () => assetLinks);
}

/** The WebAuthn origin that Android reports for an app signed with this certificate. */
export function androidOrigin(fingerprint: string): string {
  const digest = Buffer.from(hexPairs(fingerprint).join(''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

function hexPairs(fingerprint: string): string[] {
  const typed = fingerprint.trim().toUpperCase();
  if (!/^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(typed)) {
    throw new Error(
      `"${fingerprint}" is not a SHA-256 certificate fingerprint: expected 32 hexadecimal pairs, as in AA:BB:…`,
    );
  }
  return typed.split(':');
}
