export interface ProjectSettings {
  apiKey: string;
  authDomain: string;
  projectId: string;
  appId: string;
  /** Where the functions run. Firebase's default region when left out. */
  region?: string;
}

/** Expo fills these in at build time, and only where each variable is written out in full. */
export function readSettings(): { project: ProjectSettings; missing: string[] } {
  const required = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
  };
  return {
    project: {
      apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY,
      authDomain: required.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: required.EXPO_PUBLIC_FIREBASE_APP_ID,
      region: process.env.EXPO_PUBLIC_FIREBASE_REGION || undefined,
    },
    missing: Object.entries(required).flatMap(([name, value]) => (value ? [] : [name])),
  };
}
