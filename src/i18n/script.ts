/** Writing systems, grouped by the font and line height they need. `stacked` is Devanagari and Thai. */
export type Script = 'alphabetic' | 'arabic' | 'stacked' | 'eastAsian';

/** Includes the right-to-left mark (U+200F), the only sign of Arabic in a numeric date. */
const ARABIC = /[\u0600-\u06FF\u200F]/;
const DEVANAGARI_OR_THAI = /[\u0900-\u097F\u0E00-\u0E7F]/;
const CJK = /[\u3000-\u9FFF\uAC00-\uD7AF]/;

/** Inspects `text` instead of using the app language, because History stores text in earlier languages. */
export function detectScript(text: string): Script {
  if (ARABIC.test(text)) return 'arabic';
  if (DEVANAGARI_OR_THAI.test(text)) return 'stacked';
  return CJK.test(text) ? 'eastAsian' : 'alphabetic';
}
