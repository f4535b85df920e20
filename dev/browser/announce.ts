/** Long enough for a screen reader to detect the text, which must then not remain in the reading order. */
const CLEAR_DELAY_MS = 1000;

const liveRegion = document.createElement('div');
liveRegion.className = 'live-region';
liveRegion.ariaLive = 'polite';
liveRegion.dataset.testid = 'announcement';
document.body.append(liveRegion);

let clearTimer: ReturnType<typeof setTimeout> | undefined;

/** react-native-web does not implement announcements, so this writes `text` to an ARIA live region. */
export function announce(text: string): void {
  liveRegion.textContent = text;
  clearTimeout(clearTimer);
  clearTimer = setTimeout(() => liveRegion.replaceChildren(), CLEAR_DELAY_MS);
}
