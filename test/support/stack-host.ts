// Runs stacks for one Playwright worker, whose own compiler can't load the relay's decorators.
import { createDatabase, nationalSnapshotDir, startStack } from '@lailo/dev/stack/index.ts';
import { getEachMessage, sendMessage } from 'execa';

const database = await createDatabase();
let stack;

const commands = {
  async start(now) {
    stack = await startStack({
      snapshotDir: nationalSnapshotDir,
      now,
      settings: { DATABASE_URL: database.url },
    });
    const { relayUrl, simulatorUrl, databaseUrl, bundlePath } = stack;
    return { relayUrl, simulatorUrl, databaseUrl, bundlePath };
  },
  stopRelay: () => stack.stopRelay(),
  stop: () => stack.stop(),
};

try {
  for await (const { command, argument } of getEachMessage()) {
    await sendMessage({ result: await commands[command](argument) });
  }
} finally {
  await stack?.stop();
  await database.drop();
}
