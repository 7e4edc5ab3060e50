import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, Card, SectionTitle, Stack, type Action } from '../../kit/index.ts';
import { keyOf, type Hit } from './hit.ts';
import { RouteResult } from './RouteResult.tsx';
import { StopResult } from './StopResult.tsx';
import { rememberSearch } from './store.ts';

function HitRow({ hit }: { hit: Hit }): ReactElement {
  function onOpen(): void {
    Keyboard.dismiss();
    rememberSearch(hit);
  }
  return hit.kind === 'route' ? (
    <RouteResult route={hit.route} onOpen={onOpen} />
  ) : (
    <StopResult place={hit.place} onOpen={onOpen} />
  );
}

interface HitListProps {
  title: string;
  hits: Hit[];
  /** The card's last row. */
  action: Action | undefined;
}

export function HitList({ title, hits, action }: HitListProps): ReactElement {
  return (
    <Stack role="group" aria-label={title} space="sm">
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {hits.map((hit) => (
          <HitRow key={keyOf(hit)} hit={hit} />
        ))}
        {action && <Button look="quiet" {...action} />}
      </Card>
    </Stack>
  );
}
