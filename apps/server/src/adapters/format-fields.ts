/** Formats the defined fields as `name=value` pairs for an error message. */
export function formatFields(fields: Record<string, string | number | undefined>): string {
  return Object.entries(fields)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
    .join(' ');
}
