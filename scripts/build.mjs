// Builds dist/: the web app, and the command with core and server bundled in.
import { buildCommand } from './build-command.mjs';
import { buildWeb } from './build-web.mjs';
import { unlessCurrent } from './fingerprint.mjs';

const common = ['packages/core', 'package.json', 'package-lock.json'];

await unlessCurrent('dist/.web', [...common, 'apps/mobile', 'scripts/build-web.mjs'], buildWeb);
await unlessCurrent('dist/.command', [...common, 'apps/server', 'apps/cli', 'scripts/build-command.mjs'], buildCommand);
