import { buildBundle } from '@lailo/data';

const [snapshotDir = '', outFile = ''] = process.argv.slice(2);
await buildBundle({ snapshotDir, outFile });
