import { splitByMatch } from './split-by-match.ts';

describe('splitByMatch', () => {
  it.each(['Сүхбаатар', 'svhbaatar', 'suxbatar', 'sukh'])(
    'marks the word that %s spells',
    (query) => {
      const matches = splitByMatch('Sükhbaatar Square', query).filter((part) => part.isMatch);

      expect(matches).toEqual([{ text: 'Sükhbaatar', isMatch: true }]);
    },
  );
});
