const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

const PRINT_PATH = `
  import { prepareNetwork } from '@lailo/dev/stack/network.ts';
  console.log((await prepareNetwork()).bundlePath);`;

/** Builds the sample's bundle in a process of its own, since Jest can't load the builder. */
module.exports = () => {
  const options = ['--import', '@swc-node/register/esm-register', '--input-type=module'];
  process.env.SAMPLE_BUNDLE = execFileSync(process.execPath, [...options, '--eval', PRINT_PATH], {
    cwd: join(__dirname, '../../../..'),
    encoding: 'utf8',
  }).trim();
};
