/** Combines two severities in 0–1 like independent probabilities, so that an increase of either still counts. */
export const combineSeverities = (first: number, second: number): number => 1 - (1 - first) * (1 - second);
