/** Characters that a terminal interprets: they move the cursor, reorder text or run a command. */
const UNSAFE_CHARACTERS =
  /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

/** Returns one line that is safe to print, whatever a user typed. */
export function sanitizeText(text: string): string {
  return text.replace(/\s+/g, ' ').replace(UNSAFE_CHARACTERS, '\uFFFD');
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Also escapes the unsafe characters that JSON.stringify keeps. The parsed value is unchanged. */
export function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2)
    .split('\n')
    .map((line) => line.replace(UNSAFE_CHARACTERS, escapeCharacter))
    .join('\n');
}
