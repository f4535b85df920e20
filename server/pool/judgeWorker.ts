import './outlastSignals';

export { measurePhoto as default } from '../vision/measure';
