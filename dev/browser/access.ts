import { create } from 'zustand';

/** A browser has no photo permission, so the panel gives the answer that a user would. */
export const useIsAccessDenied = create(() => false);
