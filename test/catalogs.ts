import { readFileSync } from 'node:fs';
import path from 'node:path';

type Catalog = { [key: string]: string | Catalog };

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (catalog: Catalog, prefix = ''): [string, string][] =>
  Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const read = (folder: string, language: string) =>
  new Map(flatten(JSON.parse(readFileSync(path.join(folder, `${language}.json`), 'utf8'))));

/** A form that stands for one number alone, as Arabic's dual does, may spell that number out. */
function mayOmitCount(key: string, rules: Intl.PluralRules) {
  const form = PLURAL_SUFFIX.exec(key)?.[1];
  return (
    form !== undefined &&
    Array.from({ length: 200 }, (_, i) => rules.select(i + 1)).filter((one) => one === form).length <= 1
  );
}

/** Each key, plural form, placeholder and rank that a catalog lacks or adds, against the English beside it. */
export function catalogFaults(folder: string, language: string): string[] {
  const rules = new Intl.PluralRules(language);
  const expected = new Map<string, string>();
  for (const [key, english] of read(folder, 'en')) {
    if (!PLURAL_SUFFIX.test(key)) expected.set(key, english);
    if (!key.endsWith('_other')) continue;
    for (const form of rules.resolvedOptions().pluralCategories)
      expected.set(key.replace(PLURAL_SUFFIX, `_${form}`), english);
  }

  const catalog = read(folder, language);
  const faults = [...catalog.keys()].filter((key) => !expected.has(key)).map((key) => `${key} is not needed`);
  for (const [key, english] of expected) {
    const slots = (text: string) =>
      [...new Set(text.match(/\{\{.+?\}\}|#\d/g))]
        .filter((slot) => !(slot.startsWith('{{count') && mayOmitCount(key, rules)))
        .sort()
        .join(' ');
    const text = catalog.get(key);
    if (!text?.trim()) faults.push(`${key} is missing`);
    else if (slots(text) !== slots(english))
      faults.push(`${key} has "${slots(text)}" for "${slots(english)}"`);
  }
  return faults;
}
