import type { Language } from '@winnow/contract';

type DateInput = string | number | Date;

interface Formats {
  number: (value: number) => string;
  /** Includes the sign, as in "+4" and "-12". */
  difference: (value: number) => string;
  date: (date: DateInput) => string;
  dateTime: (date: DateInput) => string;
  /** Includes seconds, which distinguish the frames of a burst. */
  exactTime: (date: DateInput) => string;
}

function createFormats(language: Language): Formats {
  // Latin digits in every language: the default for Arabic varies by OS, and the server writes ranks in them.
  const locale = `${language}-u-nu-latn`;
  const numberFormat = new Intl.NumberFormat(locale);

  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const dateFormat = new Intl.DateTimeFormat(locale, options);
    return (date: DateInput) => dateFormat.format(new Date(date));
  }

  return {
    number: (value) => numberFormat.format(value),
    // Hermes on iOS does not support the `signDisplay` option.
    difference: (value) => (value > 0 ? `+${numberFormat.format(value)}` : numberFormat.format(value)),
    date: createDateFormatter({ dateStyle: 'medium' }),
    dateTime: createDateFormatter({ dateStyle: 'medium', timeStyle: 'short' }),
    exactTime: createDateFormatter({ timeStyle: 'medium' }),
  };
}

const cache: Partial<Record<string, Formats>> = {};

/** Cached, because Intl formatters are slow to construct and every History row uses one. */
export function getFormats(language: Language): Formats {
  // A formatter keeps the time zone it was constructed in, so the key includes the current UTC offset.
  const cacheKey = `${language} ${new Date().getTimezoneOffset()}`;
  return (cache[cacheKey] ??= createFormats(language));
}
