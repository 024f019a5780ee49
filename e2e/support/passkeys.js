/** Passkeys work on a domain's name, and not on its address. */
export const passkeyOrigin = (stack) => stack.apiUrl.replace('127.0.0.1', 'localhost');

/** Gives the page a screen lock and a passkey store, as Chromium's virtual authenticator. */
export async function addAuthenticator(context, page) {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    credentials: async () =>
      (await devTools.send('WebAuthn.getCredentials', { authenticatorId })).credentials,
    /** Whether the rider passes the screen lock. */
    unlocks: (isUserVerified) =>
      devTools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

/** From Home to the Passkeys screen. */
export async function openPasskeys({ tap, t, isOn }) {
  await tap(t('profile.title'));
  await tap(t('passkeys.title'));
  await isOn(t('passkeys.title'));
}

/** From Home, and leaves the phone on the Passkeys screen. */
export async function addPasskey(phone) {
  await openPasskeys(phone);
  await phone.tap(phone.t('passkeys.add'));
  await phone.find('button', phone.like('passkeys.removeLabel')).waitFor();
}

/** From the Passkeys screen to Sign in. */
export async function signOut({ tap, t, seesEnabled }) {
  await tap(t('common.back'));
  await tap(t('profile.signOut'));
  await seesEnabled(t('passkeys.signIn'));
}
