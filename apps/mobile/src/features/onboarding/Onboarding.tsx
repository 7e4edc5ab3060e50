import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useDevice.ts';
import { askForLocation } from '../../hooks/usePosition.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Banner,
  Button,
  Inline,
  Screen,
  ScreenScroll,
  Stack,
  Text,
  useShortWindow,
  Wordmark,
} from '../../kit/index.ts';
import { column, corner, gap, themed, TOUCH_SIZE } from '../../theme/index.ts';
import { BusScene } from './BusScene.tsx';
import { NeighbourhoodScene } from './NeighbourhoodScene.tsx';
import { ReminderScene } from './ReminderScene.tsx';

const STEPS = ['welcome', 'location', 'notifications'] as const;
const SCENES = { welcome: BusScene, location: NeighbourhoodScene, notifications: ReminderScene };

export function Onboarding({ onFinish }: { onFinish(): void }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const { location, notifications } = useDevice();
  const [index, setIndex] = useState(0);
  const short = useShortWindow();
  const step = STEPS[index]!;
  const Scene = SCENES[step];

  const moveOn = (): void => (index + 1 < STEPS.length ? setIndex(index + 1) : onFinish());
  async function accept(): Promise<void> {
    if (step === 'location') await askForLocation(location);
    if (step === 'notifications') await notifications.requestPermission();
  }

  return (
    <Screen>
      <View style={styles.page}>
        <ScreenScroll>
          <Inline style={styles.top}>
            <Wordmark />
            <Inline
              accessible
              role="img"
              space="xs"
              aria-label={t('onboarding.progress', { step: index + 1, total: STEPS.length })}
            >
              {STEPS.map((each) => (
                <View key={each} style={[styles.dot, each === step && styles.present]} />
              ))}
            </Inline>
          </Inline>
          <Stack space="lg" style={styles.middle}>
            <View aria-hidden style={[styles.scene, short && styles.small]}>
              <Scene />
            </View>
            <Text role="heading" aria-live="polite" variant={short ? 'time' : 'title'}>
              {t(`onboarding.${step}.title`)}
            </Text>
            <Text colour="muted">{t(`onboarding.${step}.body`)}</Text>
            <Banner tone="brand" glyph={ShieldCheck} message={t(`onboarding.${step}.note`)} />
          </Stack>
          <Button label={t(`onboarding.${step}.action`)} onPress={() => accept().finally(moveOn)} />
          <View style={styles.skip}>
            {step !== 'welcome' && (
              <Button look="quiet" label={t('onboarding.skip')} onPress={moveOn} />
            )}
          </View>
        </ScreenScroll>
      </View>
    </Screen>
  );
}

const useStyles = themed((palette) => ({
  // On a tablet it stays the size of a large phone.
  page: { ...column, flex: 1, maxWidth: 480, maxHeight: 900, marginVertical: 'auto' },
  top: { justifyContent: 'space-between', paddingTop: gap.md },
  dot: { width: 8, height: 8, borderRadius: corner.round, backgroundColor: palette.rule },
  present: { width: 24, backgroundColor: palette.brand },
  middle: { flexGrow: 1, justifyContent: 'center' },
  scene: {
    aspectRatio: 4 / 3,
    marginBottom: gap.sm,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  small: { width: 184, marginBottom: 0, borderRadius: corner.card },
  skip: { minHeight: TOUCH_SIZE },
}));
