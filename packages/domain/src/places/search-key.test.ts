import { describe, expect, it } from 'vitest';
import { createSearchKey } from './search-key.ts';

describe('createSearchKey', () => {
  it.each(['Сүхбаатар', 'Сухбаатар', 'Сїхбаатар', 'Sükhbaatar', 'svhbaatar', 'suxbatar'])(
    'reduces %s to suhbatar',
    (spelling) => {
      expect(createSearchKey(spelling)).toBe('suhbatar');
    },
  );

  it.each([
    ['Их дэлгүүр', 'ikh-delguur'],
    ['Нарантуул зах', 'Narantul zah'],
    ['Цэцэрлэг', 'tsetserleg'],
    ['Өргөө', 'urguu'],
    ['Зайсан', 'zaysan'],
    ['Баянзүрх', 'bayanzvrx'],
  ])('gives %s and %s the same key', (cyrillicName, latinName) => {
    expect(createSearchKey(latinName)).toBe(createSearchKey(cyrillicName));
  });

  it('keeps repeated digits', () => {
    expect(createSearchKey('100 айл')).toBe('100ail');
  });

  it('returns an empty key for punctuation', () => {
    expect(createSearchKey(' %_?! ')).toBe('');
  });
});
