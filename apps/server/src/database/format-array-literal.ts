/** Returns an array parameter of numbers or UUIDs. pg would quote and escape each element. */
export function formatArrayLiteral(values: (number | string)[]): string {
  return `{${values.join()}}`;
}
