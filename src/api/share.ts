import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** `offered`: the share sheet opened, and what came of it was the user's choice. */
type ShareResult = 'offered' | 'copied' | 'failed';

export async function copyText(text: string): Promise<ShareResult> {
  return (await setStringAsync(text).catch(() => false)) ? 'copied' : 'failed';
}

/** Opens the share sheet. Where a browser has none, or refuses, it copies instead. */
export async function shareText(message: string): Promise<ShareResult> {
  try {
    await Share.share({ message });
    return 'offered';
  } catch (error) {
    // A browser also rejects when the user closes the sheet.
    return error instanceof Error && error.name === 'AbortError' ? 'offered' : copyText(message);
  }
}
