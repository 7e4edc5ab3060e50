import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, Card, SectionTitle, Stack, type Action } from '../../kit/index.ts';
import { hasTwin, keyOf, type Hit } from './hit.ts';
import { PlaceResult } from './PlaceResult.tsx';
import { RouteResult } from './RouteResult.tsx';
import { StopResult } from './StopResult.tsx';
import { rememberSearch } from './store.ts';

export function HitRow({ hit, twin = false }: { hit: Hit; twin?: boolean }): ReactElement {
  function onOpen(): void {
    Keyboard.dismiss();
    rememberSearch(hit);
  }
  if (hit.kind === 'route') return <RouteResult route={hit.route} onOpen={onOpen} />;
  if (hit.kind === 'place') return <PlaceResult match={hit.match} onOpen={onOpen} />;
  return <StopResult place={hit.place} showsRoutes={twin} onOpen={onOpen} />;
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
          <HitRow key={keyOf(hit)} hit={hit} twin={hasTwin(hit, hits)} />
        ))}
        {action && <Button look="quiet" {...action} />}
      </Card>
    </Stack>
  );
}
