import path from 'node:path';
import { parseUnsignedInteger } from '@mobility/domain';
import { InvalidArgumentError } from 'commander';

/** Accepts `10000`, `10 000` and the CLI's own output, such as `−10,000₮`. */
export function parseInteger(text: string): number {
  const magnitude = parseUnsignedInteger(text.replace(/^[+−-]/, ''), /₮$/);
  if (magnitude === null) {
    throw new InvalidArgumentError('Expected a whole number, such as 10000 or 10,000.');
  }
  return /^[−-]/.test(text) ? -magnitude : magnitude;
}

export function parseDecimal(text: string): number {
  if (!/^-?\d+(?:[.,]\d+)?$/.test(text)) {
    throw new InvalidArgumentError('Expected a decimal number, such as 1.5.');
  }
  return Number(text.replace(',', '.'));
}

/** Splits a comma-separated list, and appends it to the values of a repeated option. */
export function parseList(text: string, previousValues: string[] = []): string[] {
  return [...previousValues, ...text.split(/[,\s]+/).filter((value) => value !== '')];
}

/** Ensures that the value is one segment of a URL path. */
export function parseIdentifier(text: string): string {
  if (!/^\w[\w.-]*$/.test(text)) {
    throw new InvalidArgumentError('Expected Latin letters, digits, hyphens, dots or underscores.');
  }
  return text;
}

/** npm runs a script in the package root, and passes the caller's directory as INIT_CWD. */
export function resolvePath(text: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', text);
}
