import { createProgram } from './create-program.ts';
import { sanitizeText } from './terminal-text.ts';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(`error: ${sanitizeText(error instanceof Error ? error.message : String(error))}`);
  process.exitCode = 1;
}
