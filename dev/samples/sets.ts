export type Variant =
  'clean' | 'blurred' | 'soft' | 'dark' | 'dim' | 'bright' | 'tinted' | 'tilted' | 'shifted';

export interface SampleSet {
  id: string;
  title: string;
  /** A demo photo of @vladmandic/face-api, and the part of it to use, in pixels. */
  source: string;
  crop: { left: number; top: number; width: number; height: number };
  variants: Variant[];
}

export const SAMPLE_SETS: SampleSet[] = [
  {
    id: 'portrait',
    title: 'One person',
    source: 'sample3.jpg',
    crop: { left: 980, top: 80, width: 430, height: 560 },
    variants: ['blurred', 'clean', 'dark'],
  },
  {
    id: 'group',
    title: 'Group of four',
    source: 'sample6.jpg',
    crop: { left: 60, top: 40, width: 1800, height: 1200 },
    variants: ['dark', 'tinted', 'clean', 'blurred'],
  },
  {
    id: 'burst',
    title: 'Long burst (paid tier)',
    source: 'sample3.jpg',
    crop: { left: 380, top: 40, width: 1480, height: 900 },
    variants: ['soft', 'dim', 'shifted', 'tinted', 'clean', 'bright', 'blurred', 'tilted', 'dark'],
  },
];

export const sampleName = (set: SampleSet, variant: Variant): string => `${set.id}-${variant}.jpg`;
