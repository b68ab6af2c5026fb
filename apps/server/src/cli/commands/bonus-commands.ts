import { formatMoney, formatSignedMoney } from '@mobility/domain';
import type { Command } from 'commander';
import type { BonusGrant } from '../../modules/operator/bonuses/grant-bonus.ts';
import type { CliContext } from '../cli-context.ts';
import { parseInteger } from '../parse-arguments.ts';

export function addBonusCommands(
  program: Command,
  { createClient, printResult }: CliContext,
): void {
  program
    .command('bonuses')
    .description('grant a bonus')
    .command('grant')
    .description("add to a customer's bonus balance")
    .argument('<phone>', 'such as 9911-2233 or "+976 9911 2233"')
    .argument('<amount>', 'negative, such as -5000, to correct an earlier grant', parseInteger)
    .option('--reason <text>', 'for the audit log')
    .action(async (phone: string, amount: number, { reason }: { reason?: string }) => {
      const grant = await createClient().post<BonusGrant>('bonuses', { phone, amount, reason });
      printResult(
        grant,
        `Granted ${formatSignedMoney(amount)}. Balance: ${formatMoney(grant.bonusBalance)}.`,
      );
    });
}
