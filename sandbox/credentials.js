/** The stand-ins' keys. They are no secret: they open nothing but a sandbox on this computer. */
export const CREDENTIALS = {
  merchantId: 'sandbox_merchant',
  publicKey: 'sandbox_public_key',
  privateKey: 'sandbox_private_key',
  authorizationFingerprint: 'sandbox_fingerprint',
  openCageKey: 'sandbox_opencage_key',
  routesKey: 'sandbox_routes_key',
  aeroApiKey: 'sandbox_aeroapi_key',
  fcmProjectId: 'sandbox-project',
  fcmClientEmail: 'push@sandbox-project.example',
  dispatchSecret: `whsec_${Buffer.from('sandbox dispatch secret, not for real use').toString('base64')}`,
};
