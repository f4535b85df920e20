/** Writing systems, as far as type is concerned. `stacked` is Devanagari and Thai. */
export type Script = 'alphabetic' | 'arabic' | 'stacked' | 'eastAsian';

/** Read from the text and not from the app's language, because History keeps text in earlier languages. */
export function scriptOf(text: string): Script {
  if (/[\u0600-\u06FF]/.test(text)) return 'arabic';
  if (/[\u0900-\u097F\u0E00-\u0E7F]/.test(text)) return 'stacked';
  return /[\u3000-\u9FFF\uAC00-\uD7AF]/.test(text) ? 'eastAsian' : 'alphabetic';
}
