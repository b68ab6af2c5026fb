import { sql } from 'kysely';
import type { TestServer } from './start-server.ts';

/** Scans every column of every table, and returns `table.column: text` for each text that it finds. */
export async function findStoredText(server: TestServer, texts: string[]) {
  const { db } = server.context;
  const findings: string[] = [];
  for (const table of await db.introspection.getTables()) {
    const { rows } = await sql<{ key: string; text: string }>`
      SELECT DISTINCT field.key, searched.text
      FROM ${sql.table(table.name)} AS stored_row,
        jsonb_each_text(to_jsonb(stored_row)) AS field,
        unnest(${texts}::text[]) AS searched (text)
      WHERE strpos(field.value, searched.text) > 0
    `.execute(db);
    findings.push(...rows.map(({ key, text }) => `${table.name}.${key}: ${text}`));
  }
  return findings;
}
