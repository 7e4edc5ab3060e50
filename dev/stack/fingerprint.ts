import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { ROOT } from './paths.ts';

export function fingerprint(...contents: (string | Uint8Array)[]): string {
  const hash = createHash('sha1');
  for (const content of contents) hash.update(content);
  return hash.digest('hex').slice(0, 12);
}

export function fingerprintFolder(folder: string): string {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(folder, file)).isFile())
    .sort();
  return fingerprint(...files.map((file) => fingerprint(file, readFileSync(join(folder, file)))));
}

const ownCodeOnly: Plugin = {
  name: 'own-code-only',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith('@lailo/') ? undefined : { external: true },
    ),
};

/** Covers an export and the project's code that it uses, so other edits cause no rebuild. */
export async function fingerprintCode(name: string, module: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: `export { ${name} } from '${module}'`, resolveDir: ROOT },
    plugins: [ownCodeOnly],
    bundle: true,
    minifyWhitespace: true,
    format: 'esm',
    write: false,
    logLevel: 'silent',
  });
  return fingerprint(...outputFiles.map((file) => file.contents));
}
