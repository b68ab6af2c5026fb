import type { Command } from 'commander';

/** The options of a list command, which are named as the API's query parameters. */
export type ListOptions = Record<string, string>;

export function addListCommand(parent: Command, name = 'list'): Command {
  return parent
    .command(name)
    .option('--limit <count>', 'page size, 1 to 100 (default: 30)')
    .option('--cursor <cursor>', 'continue after the previous page');
}
