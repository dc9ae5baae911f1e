import type { Command } from 'commander';

export function addDoctrine(program: Command): void {
  program
    .command('doctrine')
    .description('Search publications as the app’s library does')
    .argument('<files...>', 'PDF, Markdown or text files')
    .option('--ask <question>', 'the question; without it, each line of standard input is one')
    .option('--json', 'print a line of JSON for each question')
    .action(async (files, options) => (await import('./doctrine-search')).searchDoctrine(files, options));
}
