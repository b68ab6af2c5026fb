import type { Language } from '@mobility/domain';
import { flattenObject, mapValues } from 'es-toolkit';
import { getMessages } from './get-messages.ts';

function getKeys(language: Language): Set<string> {
  return new Set(Object.keys(flattenObject(getMessages(language))));
}

function getPlaceholdersByKey(language: Language) {
  return mapValues(
    flattenObject(getMessages(language)),
    (message) => new Set(String(message).match(/{{.+?}}/g)),
  );
}

describe('getMessages', () => {
  it('has the same keys in both languages', () => {
    expect(getKeys('mn')).toEqual(getKeys('en'));
  });

  it('has the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey('mn')).toEqual(getPlaceholdersByKey('en'));
  });
});
