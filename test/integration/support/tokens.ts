import { createHmac } from 'node:crypto';

import { SECRET_KEY } from './backend';

/** Returns the same token, correctly signed, with another expiry in seconds since the epoch. */
export function resignToken(token: string, expiresAt: number) {
  const [header, payload = ''] = token.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), exp: expiresAt };
  const signedPart = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${signedPart}.${createHmac('sha256', SECRET_KEY).update(signedPart).digest('base64url')}`;
}
