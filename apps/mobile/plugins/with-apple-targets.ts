import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';
import { withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { darkPalette } from '../src/theme/palette.ts';
import { colourCatalogue, stringCatalogue, type Resources } from './apple-resources.ts';

const COMMON = 'targets/common';
const APP_GROUP = 'targets/app-group';

/** What each target borrows from the rest of the app, so that nothing is written twice. */
const BORROWED: Record<string, { files: string[]; resources: Resources }> = {
  widget: {
    files: [COMMON, APP_GROUP, 'modules/surfaces/ios/CountdownAttributes.swift'],
    resources: { ...colourCatalogue(), ...stringCatalogue() },
  },
  notices: { files: [APP_GROUP], resources: {} },
  watch: { files: [COMMON], resources: { ...colourCatalogue(darkPalette), ...stringCatalogue() } },
};

async function generate(root: string): Promise<void> {
  for (const [target, { files, resources }] of Object.entries(BORROWED)) {
    const folder = join(root, 'targets', target, 'generated');
    await rm(folder, { recursive: true, force: true });
    for (const path of files) {
      await cp(join(root, path), join(folder, basename(path)), { recursive: true });
    }
    for (const [path, content] of Object.entries(resources)) {
      await mkdir(dirname(join(folder, path)), { recursive: true });
      await writeFile(join(folder, path), JSON.stringify(content, null, 2));
    }
  }
  await build({
    entryPoints: [join(root, 'src/features/surfaces/frames/widget-script.ts')],
    outfile: join(root, 'targets/widget/generated/rules.jsbundle'),
    bundle: true,
    globalName: 'rules',
    target: 'ios16.4',
  });
}

const withBorrowedFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      await generate(mod.modRequest.projectRoot);
      return mod;
    },
  ]);

const withAppleTargets: ConfigPlugin = (config) =>
  withPlugins(config, [withBorrowedFiles, '@bacons/apple-targets']);

export default withAppleTargets;
