import type { Page } from '@playwright/test';

/** Gives the page a passkey store of Chromium's own, which approves every prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const authenticator = await devtools.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    },
  );
  return {
    async countPasskeys() {
      const { credentials } = await devtools.send(
        'WebAuthn.getCredentials',
        authenticator,
      );
      return credentials.length;
    },
  };
}
