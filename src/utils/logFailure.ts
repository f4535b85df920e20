/** A `catch` handler for background work that the app can do without, and that the user cannot mend. */
export const logFailure =
  (work: string) =>
  (error: unknown): undefined => {
    console.warn(`${work} failed.`, error);
  };
