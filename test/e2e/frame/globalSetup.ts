export { exportApp as default } from './exportApp';
