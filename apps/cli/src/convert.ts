import { writeFile } from 'node:fs/promises';
import { parse, resolve } from 'node:path';
import { UserError } from '@ca/core/errors';
import { FORMATS, type Format } from '@ca/core/interchange/outputs';
import { oneLine } from '@ca/core/text';
import { type Command, Option } from 'commander';
import { readInput } from './input';

interface Options {
  to: Format;
  out?: string;
  swap?: boolean;
  sheet?: string;
}

async function run(file: string, { out, ...options }: Options): Promise<void> {
  if (out && resolve(out) === resolve(file)) throw new UserError('--out names the input file. Choose another name.');
  if (options.to === 'atak' && !out && process.stdout.isTTY)
    throw new UserError('A data package is a zip: add --out FILE.');
  const bytes = await readInput(file);
  const { convert } = await import('@ca/core/interchange/convert');
  const { output, remarks } = await convert(bytes, {
    ...options,
    title: parse(file).name,
    now: Date.now(),
  });
  if (remarks.length > 0) console.error(remarks.map(oneLine).join('\n'));
  if (out) await writeFile(out, output);
  else process.stdout.write(output);
}

export function addConvert(program: Command): void {
  program
    .command('convert')
    .description('Convert a map file, data package, vCard or spreadsheet')
    .argument('<file>', 'KML, KMZ, GPX, GeoJSON, Cursor-on-Target, data package, vCard, CSV or XLSX')
    .addOption(new Option('--to <format>', 'the format to write').choices(Object.keys(FORMATS)).makeOptionMandatory())
    .option('--out <file>', 'write here instead of to standard output')
    .option('--swap', 'exchange latitude and longitude')
    .option('--sheet <name>', 'the sheet of a workbook to read')
    .action(run);
}
