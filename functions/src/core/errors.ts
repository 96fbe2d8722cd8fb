/** Whether an Admin SDK failure has one of these codes. */
export function hasCode(error: unknown, ...codes: (string | number)[]): boolean {
  const coded = typeof error === 'object' && error !== null && 'code' in error;
  return coded && codes.some((code) => code === error.code);
}

/** The result of an Auth call, or null if its account does not exist. */
export async function ifAccountExists<T>(call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (hasCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}
