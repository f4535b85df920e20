import { create } from 'zustand';

/** Matters only in a narrow window, where the panel takes the app's place until it is closed. */
export const useIsPanelOpen = create(() => location.hash === '#tools');

addEventListener('hashchange', ({ newURL }) => {
  if (newURL.endsWith('#tools')) useIsPanelOpen.setState(true);
});
addEventListener('keydown', ({ key }) => {
  if (key === 'F2') useIsPanelOpen.setState((isOpen) => !isOpen);
});
