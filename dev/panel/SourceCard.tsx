import type { ReactNode } from 'react';
import { OUTAGE_KINDS, type OutageKind } from '../simulator/control/schemas.ts';
import { Card, Select } from './parts.tsx';
import { control, queries, useControl } from './simulation.ts';

const OUTAGES: Record<OutageKind, string> = {
  slow: 'Too slowly',
  empty: 'With empty lists',
  malformed: 'With broken JSON',
  unauthorized: '401: token refused',
  rateLimited: '429: too many calls',
  serverError: '500: server error',
  outOfPoints: 'Out of points',
};

async function chooseOutage(value: string): Promise<void> {
  const kind = OUTAGE_KINDS.find((candidate) => candidate === value);
  await (kind ? control.startOutage(kind) : control.endOutage());
  await queries.invalidateQueries();
}

async function reset(): Promise<void> {
  await control.reset();
  await queries.invalidateQueries();
}

export function SourceCard(): ReactNode {
  const outage = useControl(['outage'], () => control.outage());

  return (
    <Card title="TDX, the data source">
      <Select label="Answers" value={outage?.kind ?? ''} onChange={chooseOutage}>
        <option value="">Normally</option>
        {OUTAGE_KINDS.map((kind) => (
          <option key={kind} value={kind}>
            {OUTAGES[kind]}
          </option>
        ))}
      </Select>
      <div className="dev-actions">
        <button onClick={reset}>Put buses and TDX back to normal</button>
      </div>
    </Card>
  );
}
