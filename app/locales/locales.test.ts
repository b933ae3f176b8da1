import { RuleError } from '../../domain';
import { de } from './de';
import { en } from './en';
import { faultText, firstSpoken, i18n } from './index';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (texts) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, [...new Set(text.match(/(?<=\{\{)\w+/g))].sort()]));

test('German has every English text, with the same placeholders', () => {
  expect(placeholders(de)).toEqual(placeholders(en));
});

test('no text is empty', () => {
  expect(flatten({ en, de }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('a counted text has its singular and its plural', () => {
  const stems = (suffix) => flatten(en).flatMap(([key]) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));
  expect(stems('_one').sort()).toEqual(stems('_other').sort());
});

test('a refusal is translated by its code, and an unknown code keeps the message of the server', async () => {
  await i18n.changeLanguage('de');
  expect(faultText(new RuleError('too_long', 'title', { max: 200 }))).toBe('Hier sind höchstens 200 Zeichen möglich.');
  expect(faultText({ code: 'newer_rule', message: 'Ask {{max}} $t(common.save)' })).toBe('Ask {{max}} $t(common.save)');
});

test('the language is the first one spoken among those of the device', () => {
  expect(firstSpoken(['fr-CH', 'de-CH', 'en-GB'])).toBe('de');
  expect(firstSpoken(['ja-JP'])).toBe('en');
});
