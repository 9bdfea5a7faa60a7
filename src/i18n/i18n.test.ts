import {en} from './en';
import {getErrorMessage, getFailureMessage, i18n, setLanguage} from './index';
import {nl} from './nl';

function listPlaceholdersByKey(resource, keyPath = '') {
  if (typeof resource === 'string') {
    const placeholders = new Set(resource.match(/{{.+?}}/g));
    return [`${keyPath} ${[...placeholders].sort()}`];
  }
  return Object.entries(resource)
    .flatMap(([key, value]) =>
      listPlaceholdersByKey(value, `${keyPath}.${key}`),
    )
    .sort();
}

afterEach(() => setLanguage('en'));

it.each(Object.keys(en))(
  'has the same keys and placeholders in both languages of %s',
  namespace => {
    expect(listPlaceholdersByKey(nl[namespace])).toEqual(
      listPlaceholdersByKey(en[namespace]),
    );
  },
);

it.each([
  ['en', ['0 days', '1 day', '2 days']],
  ['nl', ['0 dagen', '1 dag', '2 dagen']],
])('selects %s plurals without Intl.PluralRules', (language, expected) => {
  const {PluralRules} = Intl;
  Intl.PluralRules = undefined;
  try {
    jest.isolateModules(() => {
      const t = require('./instance').i18n.getFixedT(language);
      expect([0, 1, 2].map(count => t('dates.days', {count}))).toEqual(
        expected,
      );
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

it('interpolates values without escaping them', () => {
  expect(i18n.t('fields.optional', {label: "'t Hart & <Zn>"})).toBe(
    "'t Hart & <Zn> (optional)",
  );
});

describe('error messages', () => {
  it('defines each code in one namespace only', () => {
    const codes = Object.values(en).flatMap(namespace =>
      Object.keys(namespace.errors ?? {}),
    );
    expect(
      codes.filter((code, index) => codes.indexOf(code) !== index),
    ).toEqual([]);
  });

  it('finds the codes of every namespace', () => {
    const messagesByCode = Object.assign(
      {},
      ...Object.values(en).map(namespace => namespace.errors),
    );
    expect(Object.keys(messagesByCode).map(getErrorMessage)).toEqual(
      Object.values(messagesByCode),
    );
  });

  it('uses the current language', async () => {
    await setLanguage('nl');
    expect(getFailureMessage({code: 'timeout'})).toBe(nl.common.errors.timeout);
  });

  it.each([
    {code: 'unlisted'},
    {code: 'constructor'},
    new Error('detail'),
    null,
  ])('falls back to the generic message for %p', error => {
    expect(getFailureMessage(error)).toBe(en.common.errors.unknown);
  });
});
