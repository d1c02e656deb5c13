const CHARSET_TAG = '<meta charset="utf-8" />';

export function listFirebaseOrigins(projectId: string, functionsRegion: string): string[] {
  return [
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    'https://firestore.googleapis.com',
    `https://${functionsRegion}-${projectId}.cloudfunctions.net`,
  ];
}

/** Returns `html` with a policy that allows connections only to its own origin and `apiOrigins`. */
export function addContentSecurityPolicy(html: string, apiOrigins: string[]): string {
  if (!html.includes(CHARSET_TAG)) throw new Error(`html must contain ${CHARSET_TAG}`);
  const policy = [
    "default-src 'none'",
    "script-src 'self'",
    "worker-src 'self'",
    "manifest-src 'self'",
    // React Native Web inserts its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    // The preview and print frames embed their fonts, and inherit this policy.
    "font-src 'self' data:",
    `connect-src 'self' ${apiOrigins.join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const policyTag = `<meta http-equiv="Content-Security-Policy" content="${policy}" />`;
  return html.replace(CHARSET_TAG, CHARSET_TAG + policyTag);
}
