import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactElement } from 'react';
import { useWords } from '../i18n/useWords.ts';
import { Chip } from './Chip.tsx';
import type { Glyph } from './Icon.tsx';
import { useNarrowerThan } from './TextWindow.tsx';

/** Any narrower, and the chip after these would be out of sight. */
const ROOM_FOR_GLYPHS = 375;

/** The way to coaches and rail, which have no tab. It goes inside a `ChipBar`. */
export function TravelChips(): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const narrow = useNarrowerThan(ROOM_FOR_GLYPHS);
  const ifRoom = (glyph: Glyph): Glyph | undefined => (narrow ? undefined : glyph);
  return (
    <>
      <Chip glyph={ifRoom(Bus)} label={t('common.modes.coach')} onPress={() => navigate('Coach')} />
      <Chip
        glyph={ifRoom(TramFront)}
        label={t('common.modes.tra')}
        onPress={() => navigate('Rail', { kind: 'tra' })}
      />
      <Chip
        glyph={ifRoom(TrainFront)}
        label={t('common.modes.thsr')}
        onPress={() => navigate('Rail', { kind: 'thsr' })}
      />
    </>
  );
}
