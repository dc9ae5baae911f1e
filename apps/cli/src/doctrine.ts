import type { Command } from 'commander';

export function addDoctrine(_program: Command): void {}
