import { en } from './locales/en';
import { es } from './locales/es';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
