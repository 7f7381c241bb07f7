import { textsFor } from '../src/locales';
import en from '../src/locales/en';
import nativeEn from '../src/locales/native/en.json';
import nativeVi from '../src/locales/native/vi.json';
import vi from '../src/locales/vi';

const leaves = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );

const shapeOf = (tree) =>
  Object.fromEntries(
    leaves(tree).map(([key, text]) => [key, { isEmpty: !text, values: text.match(/{{\w+}}/g)?.sort() }]),
  );

test('both languages have every text, with the same values in it', () => {
  expect(shapeOf(vi)).toEqual(shapeOf(en));
  expect(shapeOf(nativeVi)).toEqual(shapeOf(nativeEn));
});

test('every text that the code names exists', () => {
  const { readdirSync, readFileSync } = require('node:fs');
  const source = readdirSync('src', { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(`src/${name}`, 'utf8'))
    .join();
  const named = [...source.matchAll(/\bt\('([\w.]+)'[,)]/g)].map(([, key]) => key);
  const known = leaves(en).map(([key]) => key);
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !known.some((path) => path === key || path.startsWith(`${key}.`)))).toEqual(
    [],
  );
});

test('money and dates are written as each language writes them, day first', () => {
  expect(textsFor('en').money(2_000_100_000)).toBe('2,000,100,000\u00a0₫');
  expect(textsFor('vi').money(40_000)).toBe('40.000\u00a0₫');
  expect(textsFor('en').longDate('2026-03-01')).toBe('Sunday 01/03/2026');
  expect(textsFor('vi').longDate('2026-03-11')).toBe('Thứ Tư 11/03/2026');
});
