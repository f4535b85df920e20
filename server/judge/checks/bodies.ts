import { busyBackground } from '../qualities/busyBackground';
import type { Check } from '../shot';

export const BODY_CHECKS: Check[] = [busyBackground];
