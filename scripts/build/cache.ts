import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export interface Build {
  /** Files and folders whose content decides the output. */
  inputs: string[];
  outDir: string;
  run(): Promise<void>;
}

/** Names that a build writes or never reads. */
const NOT_INPUT =
  /^(\..*|node_modules|dist|compiled|android|ios|checks|testing)$|\.(test\.tsx?|tsbuildinfo|d\.ts)$/;

/** Runs the build unless its output was made from these very inputs. Says whether it ran. */
export async function buildIfChanged(root: string, build: Build): Promise<boolean> {
  const stamp = join(root, build.outDir, '.inputs-hash');
  const hash = contentHash(root, build.inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return false;

  rmSync(join(root, build.outDir), { recursive: true, force: true });
  await build.run();
  writeFileSync(stamp, hash);
  return true;
}

function contentHash(root: string, inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesAt(root, input))) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

function filesAt(root: string, path: string): string[] {
  if (NOT_INPUT.test(basename(path))) return [];
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap((name) => filesAt(root, `${path}/${name}`));
}
