import { nearestLanguage, type Language } from '@winnow/contract';
import { useLocales } from 'expo-localization';

export const useSystemLanguage = (): Language =>
  nearestLanguage(...useLocales().map(({ languageTag }) => languageTag));
