import type { Operator } from '@lailo/transit';
import { phoneLink, siteLink } from '@lailo/transit/timetable';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Card, IconButton, openOutside, Row, SectionTitle, Stack } from '../../kit/index.ts';

function ContactRow({ operator }: { operator: Operator }): ReactElement {
  const words = useWords();
  const name = words.say(operator.name);
  const links = [
    { key: 'call', glyph: Phone, url: phoneLink(operator) },
    { key: 'site', glyph: Globe, url: siteLink(operator) },
  ] as const;
  return (
    <Row
      title={name}
      caption={operator.phone ?? undefined}
      action={links.map(
        ({ key, glyph, url }) =>
          url !== undefined && (
            <IconButton
              key={key}
              role="link"
              glyph={glyph}
              size={20}
              colour="brand"
              label={words.t(`timetable.${key}`, { operator: name })}
              onPress={() => openOutside(url)}
            />
          ),
      )}
    />
  );
}

/** Leaves out the operators that give no phone or site, and itself if none does. */
export function OperatorContacts({ operators }: { operators: Operator[] }): ReactElement | null {
  const { t } = useWords();
  const reachable = operators.filter((operator) => operator.phone ?? siteLink(operator));
  if (reachable.length === 0) return null;
  return (
    <Stack space="sm">
      <SectionTitle>{t('timetable.operators')}</SectionTitle>
      <Card>
        {reachable.map((operator) => (
          <ContactRow key={operator.id} operator={operator} />
        ))}
      </Card>
    </Stack>
  );
}
