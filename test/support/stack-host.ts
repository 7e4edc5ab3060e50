// Runs stacks for one Playwright worker, whose own compiler can't load the relay's decorators.
import { nationalSnapshotDir, startStack } from '@lailo/dev/stack/index.ts';
import { getEachMessage, sendMessage } from 'execa';

let stack;

const commands = {
  async start(now) {
    stack = await startStack({ snapshotDir: nationalSnapshotDir, now });
    const { relayUrl, simulatorUrl, bundlePath } = stack;
    return { relayUrl, simulatorUrl, bundlePath };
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
}
