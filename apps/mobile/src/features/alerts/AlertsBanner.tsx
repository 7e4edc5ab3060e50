import type { ServiceAlert } from '@lailo/transit';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Button, Card, openOutside, Sheet, Stack, Text } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

/** The titles of some disruptions, with a sheet that gives them in full. */
export function AlertsBanner({
  alerts,
}: {
  alerts: ServiceAlert[] | undefined;
}): ReactElement | null {
  const { t, dotted } = useWords();
  const [reading, setReading] = useState(false);
  if (!alerts?.length) return null;

  return (
    <>
      <Banner
        glyph={TriangleAlert}
        message={dotted(...alerts.map((alert) => alert.title))}
        lines={2}
        action={{ label: t('route.readAlerts'), onPress: () => setReading(true) }}
      />
      {reading && (
        <Sheet title={t('route.alerts')} onClose={() => setReading(false)}>
          <Card>
            {alerts.map(({ id, title, description, url }) => (
              <Stack key={id} space="sm" style={styles.alert}>
                <Text variant="heading">{title}</Text>
                {description !== title && <Text>{description}</Text>}
                {!!url && (
                  <Button
                    look="quiet"
                    glyph={ExternalLink}
                    label={t('route.openNotice')}
                    onPress={() => openOutside(url)}
                  />
                )}
              </Stack>
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ alert: { padding: gap.lg } });
