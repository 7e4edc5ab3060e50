export { DevClock } from '../simulator/clock.ts';
export { Control } from '../simulator/control/client.ts';
export { OUTAGE_KINDS, type OutageKind } from '../simulator/control/schemas.ts';
export { WEEKDAY_MORNING, startSimulator, type Simulator } from '../simulator/index.ts';
export { createDatabase, type Database } from './database.ts';
export { prepareNetwork, prepareSample, type PreparedNetwork } from './network.ts';
export { nationalSnapshotDir } from './paths.ts';
export { startRelayProcess, type RelayProcess } from './relay-process.ts';
export { startStack, type Stack, type StackOptions } from './stack.ts';
