import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { chooseLanguage, getTranslator, translations } from '.';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const APP_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens', 'stores', 'utils'];
const CODE_DIRECTORIES = ['api', 'services', 'locales', 'server/floorspot', ...APP_DIRECTORIES];
const NAMESPACE = `(?:${Object.keys(translations.en).join('|')})`;

function readSources(directories, extensionPattern) {
  return directories
    .map((directory) => path.join(ROOT_DIRECTORY, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((file) => extensionPattern.test(file) && !file.endsWith('.test.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

function findMatches(source, pattern) {
  return [...source.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
}

/** Returns the texts of a language by their dotted keys. */
function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(language) {
  return Object.fromEntries(
    flattenTexts(translations[language]).map(([key, text]) => [
      key,
      [...new Set(findMatches(text, '%\\{(\\w+)\\}'))].sort(),
    ]),
  );
}

const appSource = readSources(APP_DIRECTORIES, /\.js$/);
const literalKeys = findMatches(appSource, `'(${NAMESPACE}\\.[\\w.]+)'`);
const keyPrefixes = findMatches(appSource, `\`(${NAMESPACE}\\.(?:\\w+\\.)+)\\$\\{`);
const definedKeys = flattenTexts(translations.en).map(([key]) =>
  key.replace(/\.(zero|one|other)$/, ''),
);
const errorCodes = Object.keys(translations.en.errors);

test('German has the same keys and placeholders as English', () => {
  expect(mapPlaceholders('de')).toEqual(mapPlaceholders('en'));
});

test('every key in the source is defined', () => {
  const isDefined = (key) => definedKeys.some((defined) => `${defined}.`.startsWith(`${key}.`));
  expect(literalKeys.filter((key) => !isDefined(key))).toEqual([]);
});

test('every defined key is used', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) || keyPrefixes.some((prefix) => key.startsWith(prefix));
  expect(definedKeys.filter((key) => !key.startsWith('errors.') && !isUsed(key))).toEqual([]);
});

test("every one of the server's error codes has a sentence", () => {
  const serverCodes = findMatches(readSources(['server/floorspot'], /\.py$/), ' code = "(\\w+)"');
  expect(serverCodes.filter((code) => !errorCodes.includes(code))).toEqual([]);
});

test('every error sentence belongs to a code of the app or the server', () => {
  const source = readSources(CODE_DIRECTORIES, /\.(js|py)$/);
  expect(errorCodes.filter((code) => !new RegExp(`['".]${code}['"]`).test(source))).toEqual([]);
});

test('an unknown error code gets the general sentence', () => {
  const { formatError, t } = getTranslator('de');
  expect(formatError({ code: 'added_later' })).toBe(t('errors.unknown'));
});

test.each([
  [['fr', 'de', 'en'], 'de'],
  [['ja'], 'en'],
])('the phone languages %j choose %s', (languageCodes, expected) => {
  expect(chooseLanguage(languageCodes)).toBe(expected);
});
