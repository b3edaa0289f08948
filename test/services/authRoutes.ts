export const TEST_USER_ID = '11111111-1111-4111-8111-111111111111';

/** Adds routes that accept any code and any token. `profile` is the server's copy. */
export function addAuthRoutes(on, now) {
  const profile = {
    id: TEST_USER_ID,
    phone: '+959791234567',
    displayName: null,
    role: 'user',
    language: 'en',
    disclaimerAcceptedAt: null,
    createdAt: '2027-01-01T00:00:00Z',
  };
  let tokenCount = 0;

  function issueTokens() {
    tokenCount += 1;
    const claims = { sub: profile.id, role: profile.role, exp: now() / 1000 + 900, tokenCount };
    const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
    return { accessToken: `header.${payload}.signature`, refreshToken: `refresh-${tokenCount}` };
  }

  on('POST /auth/code', () => ({ resendAfterSeconds: 60, expiresInSeconds: 300 }));
  on('POST /auth/verify', () => ({ ...issueTokens(), profile: { ...profile } }));
  on('POST /auth/refresh', issueTokens);
  on('POST /auth/sign-out', () => undefined);
  on('PATCH /profile', ({ body }) => {
    profile.language = body.language ?? profile.language;
    if (body.disclaimerAccepted) profile.disclaimerAcceptedAt ??= new Date(now()).toISOString();
    return { ...profile };
  });

  return { profile, issueTokens };
}
