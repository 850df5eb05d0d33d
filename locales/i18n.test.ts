import { createDateFormat } from '@/lib/dateFormat';
import { en } from '@/locales/en';
import { resolveLanguage } from '@/locales/i18n';
import { ko } from '@/locales/ko';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`)
  );
}

function getPlaceholdersByKey(strings) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()])
  );
}

test('Korean strings have the same placeholders as English ones', () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

test('Korean strings contain no English words', () => {
  const allowedTerms = /{{\w+}}|D-(Day)?|AI|CSV|UTF-8|CP949|MB|English/g;
  expect(
    flattenStrings(ko).filter(([, text]) => /[a-z]/i.test(text.replace(allowedTerms, '')))
  ).toEqual([]);
});

test('Korean dates have the weekday in parentheses', () => {
  expect(
    createDateFormat('ko', '2027-01-07').formatNearDate('2027-01-08', 'weekdayMonthDay')
  ).toBe('1월 8일 (금)');
});

test.each([
  ['system', ['ja', 'ko', 'en'], 'ko'],
  ['system', ['fr'], 'en'],
  ['en', ['ko'], 'en'],
])(
  'the setting %s with device languages %j gives %s',
  (setting, languageCodes, expected) => {
    expect(
      resolveLanguage(
        setting,
        languageCodes.map((languageCode) => ({ languageCode }))
      )
    ).toBe(expected);
  }
);
