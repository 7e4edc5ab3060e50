import { platformsOf, sectionsOf, type LineCourses, type MetroNetwork } from '@lailo/transit/metro';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Badge, Button, Caption, Card, Icon, Row } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { StationRow } from './StationRow.tsx';

interface LineCardProps {
  network: MetroNetwork;
  entry: LineCourses;
  nearestId: string | undefined;
  startsOpen: boolean;
}

/** A line, which unfolds into its stations. */
export function LineCard({ network, entry, nearestId, startsOpen }: LineCardProps): ReactElement {
  const { t, say, dotted } = useWords();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(startsOpen);
  const { line } = entry;
  const sections = sectionsOf(entry);
  const main = sections[0] ?? [];
  const ends = new Set([...main.slice(0, 1), ...main.slice(-1)].map(({ stop }) => say(stop.name)));
  return (
    <Card>
      <Row
        strong
        aria-expanded={open}
        leading={<Badge label={line.code} fill={line.colour} />}
        title={say(line.name)}
        caption={dotted(
          ends.size > 1 && [...ends].join(' – '),
          t('metro.stations', { total: platformsOf([entry]).length }),
        )}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} size={18} colour="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Button
          look="quiet"
          glyph={MapIcon}
          label={t('metro.seeLine')}
          onPress={() => navigate('Route', { routeId: line.id })}
        />
      )}
      {open &&
        sections.map((section, index) => (
          <View key={index}>
            {index > 0 && (
              <Caption bold style={styles.branch}>
                {t('metro.branch', { place: say(section.at(-1)!.stop.name) })}
              </Caption>
            )}
            {section.map((platform, position) => (
              <StationRow
                key={position}
                platform={platform}
                platforms={network.platformsAt.get(platform.stop.id) ?? []}
                first={position === 0}
                last={position === section.length - 1}
                nearest={platform.stop.id === nearestId}
              />
            ))}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ branch: { paddingTop: gap.md, paddingHorizontal: gap.lg } });
