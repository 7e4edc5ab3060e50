export { DevClock } from '../simulator/clock.ts';
export { Control } from '../simulator/control/client.ts';
export { OUTAGE_KINDS } from '../simulator/control/schemas.ts';
export { WEEKDAY_MORNING, startSimulator } from '../simulator/index.ts';
export { createDatabase } from './database.ts';
export { prepareNetwork } from './network.ts';
export { nationalSnapshotDir } from './paths.ts';
export { startRelayProcess } from './relay-process.ts';
export { startStack } from './stack.ts';
