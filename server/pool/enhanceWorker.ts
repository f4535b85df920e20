import './outlastSignals';

import { constants, getPriority, setPriority } from 'node:os';

export { enhancePhoto as default } from '../enhance';

/** On a core that it shares with a judging worker, Linux then gives Enhance a quarter of the time. */
const NICENESS = 5;

setPriority(Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW));
