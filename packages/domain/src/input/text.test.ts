import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { createLineSchema, createTextSchema } from './text.ts';

describe('createTextSchema', () => {
  const textSchema = createTextSchema({ maxLength: 10 });

  it('keeps inner line breaks and emoji', () => {
    expect(textSchema.assert('2-р орц\n🚕')).toBe('2-р орц\n🚕');
  });

  it('trims the text before it checks the length', () => {
    expect(textSchema.assert('  0123456789\n')).toBe('0123456789');
  });

  it('composes a letter and its combining mark', () => {
    expect(textSchema.assert('и\u0306')).toBe('\u0439');
  });

  it('rejects text above maxLength', () => {
    expect(getValidationMessage(textSchema('01234567890'))).toBe('must be at most 10 characters');
  });

  it.each([
    ['NUL', 'a\0b'],
    ['half of an emoji', 'a\uD83D'],
  ])('rejects %s', (_, input) => {
    expect(getValidationMessage(textSchema(input))).toBe(
      'must be text without NUL or unpaired surrogate characters',
    );
  });
});

describe('createLineSchema', () => {
  const lineSchema = createLineSchema({ minLength: 1, maxLength: 10 });

  it('reduces each run of white space to one space', () => {
    expect(lineSchema.assert(' Бат\n\t Болд ')).toBe('Бат Болд');
  });

  it('removes the invisible marks of pasted text', () => {
    expect(lineSchema.assert('\u202AБат\u00ADболд\u202C')).toBe('Батболд');
  });

  it('keeps the joiner of an emoji', () => {
    expect(lineSchema.assert('👩\u200D🔧')).toBe('👩\u200D🔧');
  });

  it('rejects a line of invisible marks when minLength is 1', () => {
    expect(getValidationMessage(lineSchema('\u200B'))).toBe('must be non-empty');
  });

  it('rejects a blank line when minLength is 1', () => {
    expect(getValidationMessage(lineSchema(' \n '))).toBe('must be non-empty');
  });
});
