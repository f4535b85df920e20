const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** A right-to-left paragraph renders "#2" as "2#" unless it is isolated. */
const RANK = /#\d+/g;
const STARTS_WITH_LATIN = /^[^\u0600-\u06FF]*[A-Za-z]/;

/** Adds the Unicode bidirectional controls that an Arabic `text` needs to be laid out correctly. */
export function addBidiControls(text: string): string {
  const isolated = text.replace(RANK, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_DIRECTIONAL_ISOLATE}`);
  // Android ignores `writingDirection` and takes the paragraph direction from the first letter.
  return STARTS_WITH_LATIN.test(text) ? RIGHT_TO_LEFT_MARK + isolated : isolated;
}
