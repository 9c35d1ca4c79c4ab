import { FEATURES } from '.';

const entries = (strings: object, prefix: string): [string, string][] =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
  );

const placeholders = (strings: object) =>
  Object.fromEntries(
    entries(strings, '').map(([key, text]) => [
      key,
      text === '' ? 'empty' : (text.match(/{{.+?}}/g) ?? []).sort(),
    ]),
  );

test.each(Object.entries(FEATURES))(
  '%s has the same keys and placeholders in both languages',
  (_name, { en, ko }) => {
    expect(placeholders(ko)).toEqual(placeholders(en));
  },
);

test.each(Object.entries(FEATURES))('%s has no English sentence among its Korean', (_name, { ko }) => {
  expect(
    entries(ko, '').filter(([, text]) => /[a-z]{3,} [a-z]{3,}/.test(text.replace(/{{.+?}}/g, '#'))),
  ).toEqual([]);
});
