import type { Language } from '@winnow/contract';

type Moment = string | number | Date;

export interface Formats {
  number: (value: number) => string;
  /** With its sign, as in "+4" and "-12". */
  difference: (value: number) => string;
  date: (moment: Moment) => string;
  dateTime: (moment: Moment) => string;
  time: (moment: Moment) => string;
  /** To the second, which is what tells the frames of a burst apart. */
  exactTime: (moment: Moment) => string;
}

function createFormats(language: Language): Formats {
  // Systems disagree on the digits of Arabic, and a rank must look as it does in the server's sentences.
  const locale = `${language}-u-nu-latn`;
  const numbers = (options?: Intl.NumberFormatOptions) => {
    const formatter = new Intl.NumberFormat(locale, options);
    return (value: number) => formatter.format(value);
  };
  const moments = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return (moment: Moment) => formatter.format(new Date(moment));
  };
  return {
    number: numbers(),
    difference: numbers({ signDisplay: 'exceptZero' }),
    date: moments({ dateStyle: 'medium' }),
    dateTime: moments({ dateStyle: 'medium', timeStyle: 'short' }),
    time: moments({ timeStyle: 'short' }),
    exactTime: moments({ timeStyle: 'medium' }),
  };
}

const cache: Partial<Record<Language, Formats>> = {};

/** Formatters are slow to build, and every row of History uses one. */
export const formatsFor = (language: Language): Formats => (cache[language] ??= createFormats(language));
