import { STANDARDS, TEST_NAMES } from '@ca/core/fitness/events';
import type { RosterOptions } from '@ca/core/fitness/roster';
import { count, oneLine } from '@ca/core/text';
import { type Command, Option } from 'commander';
import { readInput } from './input';

export function addScore(program: Command): void {
  program
    .command('score')
    .description('Score a roster of ACFT or AFT results, and print it as CSV')
    .argument('<file>', 'CSV or XLSX with the columns name, age, sex, mdl, spt, hrp, sdc, plk and run2mi')
    .addOption(
      new Option('--test <test>', 'by default acft, or aft when only the throw is missing').choices(TEST_NAMES),
    )
    .addOption(new Option('--standard <standard>', 'of the AFT').choices(Object.keys(STANDARDS)).default('general'))
    .option('--sheet <name>', 'which sheet of a workbook')
    .action(score);
}

async function score(file: string, options: RosterOptions): Promise<void> {
  const bytes = await readInput(file);
  const { OFFICIAL_TABLES } = await import('@ca/core/fitness/official');
  const { scoreRoster } = await import('@ca/core/fitness/roster');
  const { writeCsv } = await import('@ca/core/interchange/table/write');
  const { table, rows, remarks } = await scoreRoster(bytes, OFFICIAL_TABLES, options);
  process.stdout.write(writeCsv(rows));
  const standard = table.test === 'aft' ? `, ${options.standard} standard` : '';
  console.error(
    `Scored ${count(rows.slice(1).filter((row) => typeof row.at(-2) === 'number').length, 'row')} by the ${table.version}${standard}.`,
  );
  for (const remark of remarks) console.error(oneLine(remark));
}
