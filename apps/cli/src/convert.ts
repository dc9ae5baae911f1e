import { readFile, stat, writeFile } from 'node:fs/promises';
import { parse, resolve } from 'node:path';
import { UserError } from '@ca/core/errors';
import { checkFileSize } from '@ca/core/interchange/limits';
import { FORMATS, type Format } from '@ca/core/interchange/outputs';
import { type Command, Option } from 'commander';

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
  const found = await stat(file);
  if (found.isFile()) checkFileSize(found.size);
  // Node 20 decodes Windows-1252 as Latin-1, which loses curly apostrophes and dashes.
  Object.assign(globalThis, { TextDecoder: (await import('@exodus/bytes/encoding-lite.js')).TextDecoder });
  const { convert } = await import('@ca/core/interchange/convert');
  const { output, remarks } = await convert(await readFile(file), {
    ...options,
    title: parse(file).name,
    now: Date.now(),
  });
  if (remarks.length > 0) console.error(remarks.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n'));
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
