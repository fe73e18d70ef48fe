import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { androidOrigin, serveWellKnown } from '@galet/server/auth/wellKnown';

const FINGERPRINT = Array(16).fill('FB:FF').join(':');

const app = Fastify();
serveWellKnown(app, {
  appleAppId: 'TEAM123456.fr.galet.app',
  androidCertificateFingerprints: [` ${FINGERPRINT.toLowerCase()} `],
});

test('iOS finds the app that may use our passkeys', async () => {
  const answer = await app.inject('/.well-known/apple-app-site-association');
  expect(answer.headers['content-type']).toContain('application/json');
  expect(answer.json()).toEqual({
    webcredentials: { apps: ['TEAM123456.fr.galet.app'] },
  });
});

test('Android finds the certificate in upper case, however it was typed', async () => {
  const answer = await app.inject('/.well-known/assetlinks.json');
  const [{ relation, target }] = answer.json();
  expect(relation).toContain('delegate_permission/common.get_login_creds');
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'fr.galet.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('an Android origin is the fingerprint in unpadded base64url', () => {
  expect(androidOrigin(FINGERPRINT)).toBe(
    'android:apk-key-hash:-__7__v_-__7__v_-__7__v_-__7__v_-__7__v_-_8',
  );
});

test('a SHA-1 fingerprint is refused with its cause', () => {
  expect(() => androidOrigin(FINGERPRINT.slice(0, 59))).toThrow(
    'not a SHA-256 certificate fingerprint',
  );
});
