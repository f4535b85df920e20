const ENTRY_PATH = '/index.tsx';
const DEVELOPMENT_DIRECTORY = /^\/(dev|test)\//;
const TEST_FILE = /\.test\.tsx?$/;
const TEST_KEY_PREFIX = 'TEST-';

/** Returns a message for each violation. `sourcePaths` come from the source map of `code`. */
export function findBundleViolations(code: string, sourcePaths: string[]): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_DIRECTORY.test(sourcePath) || TEST_FILE.test(sourcePath))
    .map((sourcePath) => `The bundle contains the module ${sourcePath}.`);
  if (code.includes(TEST_KEY_PREFIX)) violations.push(`The bundle contains the string "${TEST_KEY_PREFIX}".`);
  // If the source map changed its path format, the patterns above would silently match nothing.
  if (!sourcePaths.includes(ENTRY_PATH)) violations.push(`The source map does not list ${ENTRY_PATH}.`);
  return violations;
}
