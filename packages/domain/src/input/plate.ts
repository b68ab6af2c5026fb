import { type } from 'arktype';
import { removeSeparators } from './text.ts';

// prettier-ignore
const CYRILLIC_BY_SHAPE: Record<string, string> = {
  A: 'А', B: 'В', C: 'С', E: 'Е', H: 'Н', K: 'К', M: 'М', O: 'О', P: 'Р', T: 'Т', X: 'Х', Y: 'У',
};

// prettier-ignore
const CYRILLIC_BY_SOUND: Record<string, string> = {
  A: 'А', B: 'Б', C: 'Ц', D: 'Д', E: 'Е', G: 'Г', H: 'Х', I: 'И', J: 'Ж', K: 'К', L: 'Л', M: 'М',
  N: 'Н', O: 'О', P: 'П', R: 'Р', S: 'С', T: 'Т', U: 'У', V: 'В', X: 'Х', Y: 'У', Z: 'З',
  F: 'Ф', W: 'В', Ö: 'Ө', Ü: 'Ү',
};

/** Converts by shape if every Latin letter resembles a Cyrillic one, and by sound otherwise. */
function convertLatinLetters(plate: string): string {
  const latinLetters: string[] = plate.match(/[A-ZÖÜ]/g) ?? [];
  const isTypedByShape = latinLetters.every((letter) => letter in CYRILLIC_BY_SHAPE);
  const cyrillicLetters = isTypedByShape ? CYRILLIC_BY_SHAPE : CYRILLIC_BY_SOUND;
  return plate.replace(/[A-ZÖÜ]/g, (letter) => cyrillicLetters[letter] ?? letter);
}

/** Returns `1234 УБА`. Latin input is ambiguous, so a form shows the result for confirmation. */
function normalizePlate(input: string): string {
  return convertLatinLetters(removeSeparators(input).toUpperCase()).replace(
    /^(\d{4})(?=\D)/,
    '$1 ',
  );
}

export const plateSchema = type('string')
  .pipe(normalizePlate)
  .narrow(
    (plate, context) =>
      /^\d{4} [А-ЯЁӨҮ]{3}$/.test(plate) || context.mustBe('4 digits and 3 Cyrillic letters'),
  );
