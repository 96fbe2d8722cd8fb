import { getLocales } from 'expo-localization';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];

/** US Letter or A4, in points. */
export function paperSize() {
  const usesLetter = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  return usesLetter ? { width: 612, height: 792 } : { width: 595, height: 842 };
}

export const usesDecimalComma = () => getLocales()[0].decimalSeparator === ',';
