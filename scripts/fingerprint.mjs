import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const IGNORED = /^(node_modules|android|ios|test|\.expo)$|\.test\.tsx?$|\.tsbuildinfo$/;

function hashInto(hash, path) {
  if (!statSync(path).isDirectory()) return hash.update(path).update(readFileSync(path));
  for (const name of readdirSync(path).sort()) if (!IGNORED.test(name)) hashInto(hash, join(path, name));
}

/** Runs `step` unless `stamp` shows that it already ran on these same inputs. */
export async function unlessCurrent(stamp, inputs, step) {
  const hash = createHash('sha256');
  for (const input of inputs) hashInto(hash, input);
  const fingerprint = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await step();
  writeFileSync(stamp, fingerprint);
}
