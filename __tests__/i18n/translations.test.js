import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n, resolveLanguage } from '../../src/i18n';
import { de } from '../../src/locales/de';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const STORAGE_KEYS = ['auth.tokens'];
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;
const AREA_PATTERN = Object.keys(en).join('|');
const LITERAL_KEY_PATTERN = new RegExp(`['"]((?:${AREA_PATTERN})\\.[\\w.]+)['"]`, 'g');
const TEMPLATE_KEY_PATTERN = new RegExp(`\`((?:${AREA_PATTERN})\\.[^\`]*\\$\\{[^\`]*)\``, 'g');

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

function listMatches(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))];
}

/** Storage keys and file names can also start with an area's name. */
function isTranslationKey(text) {
  return !STORAGE_KEYS.includes(text) && !/^\w+\.(json|csv|xlsx|pdf)$/.test(text);
}

/** Turns `staff.statuses.${status}` into a pattern that accepts any value of the expression. */
function createKeyPattern(template) {
  const literalParts = template.split(/\$\{[^}]*\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${literalParts.join('.+')}$`);
}

function listPlaceholders(text) {
  // A singular can spell its count out as a word.
  return listMatches(text, /\{\{(\w+)/g)
    .filter((name) => name !== 'count')
    .sort();
}

const englishTexts = new Map(flattenTexts(en));
const definedKeys = [...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
const sourceCode = readSourceCode();
const literalKeys = listMatches(sourceCode, LITERAL_KEY_PATTERN).filter(isTranslationKey);
const keyPatterns = listMatches(sourceCode, TEMPLATE_KEY_PATTERN)
  .filter(isTranslationKey)
  .map(createKeyPattern);

it('defines every key that the code names', () => {
  expect(literalKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

it('defines a key for every template in the code', () => {
  expect(keyPatterns.filter((pattern) => !definedKeys.some((key) => pattern.test(key)))).toEqual(
    [],
  );
});

it('defines no key that the code does not use', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) || keyPatterns.some((pattern) => pattern.test(key));

  expect(definedKeys.filter((key) => !isUsed(key))).toEqual([]);
});

describe.each([
  ['German', new Map(flattenTexts(de))],
  ['Spanish', new Map(flattenTexts(es))],
])('%s', (_, texts) => {
  it('has every English key', () => {
    expect([...englishTexts.keys()].filter((key) => !texts.get(key))).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect([...texts.keys()].filter((key) => !englishTexts.has(key))).toEqual([]);
  });

  it('uses the placeholders of the English text', () => {
    const hasOtherPlaceholders = ([key, text]) =>
      listPlaceholders(text).join() !== listPlaceholders(englishTexts.get(key) ?? text).join();

    expect([...texts].filter(hasOtherPlaceholders)).toEqual([]);
  });
});

it.each([
  ['de-AT', 'de'],
  ['es', 'es'],
  ['fr-FR', 'en'],
])('resolves the language tag %s to %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
});

it('inserts names without escaping them', () => {
  expect(createI18n('en').t('staff.deactivate.title', { name: "O'Neill" })).toBe(
    "Deactivate O'Neill?",
  );
});
