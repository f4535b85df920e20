import { palette } from './colors';

/** The inks of the one landscape that Winnow's illustrations print again and again. */
export interface Inks {
  paper: string;
  skyTop: string;
  skyBottom: string;
  sun: string;
  farHills: string;
  nearHills: string;
  ground: string;
}

export const SUNSET: Inks = {
  paper: palette.white,
  skyTop: '#FF7F73',
  skyBottom: '#FFD9A0',
  sun: '#FFF8E6',
  farHills: '#D9546A',
  nearHills: '#8E3A62',
  ground: '#47264F',
};

/** The shots that lost. */
export const FADED: Record<'light' | 'dark', Inks> = {
  light: {
    paper: palette.white,
    skyTop: '#F6CFC8',
    skyBottom: '#FAEBDC',
    sun: palette.white,
    farHills: '#E2B6B7',
    nearHills: '#C7A2AD',
    ground: '#A88F9F',
  },
  dark: {
    paper: '#77706E',
    skyTop: '#6B4A47',
    skyBottom: '#7D6657',
    sun: '#A89A8C',
    farHills: '#5C4046',
    nearHills: '#48353F',
    ground: '#342A34',
  },
};

/** The warm ground of the Home and Premium cards, from top to bottom. */
export const GLOW = { light: ['#FFDDD6', '#FFF1E6'], dark: ['#54302C', '#33282A'] } as const;
