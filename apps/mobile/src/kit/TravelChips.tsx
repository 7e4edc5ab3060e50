import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactElement } from 'react';
import { useWords } from '../i18n/useWords.ts';
import { Chip } from './Chip.tsx';

/** The way to coaches and rail, which have no tab. It goes inside a `ChipBar`. */
export function TravelChips(): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <>
      <Chip glyph={Bus} label={t('common.modes.coach')} onPress={() => navigate('Coach')} />
      <Chip
        glyph={TramFront}
        label={t('common.modes.tra')}
        onPress={() => navigate('Rail', { kind: 'tra' })}
      />
      <Chip
        glyph={TrainFront}
        label={t('common.modes.thsr')}
        onPress={() => navigate('Rail', { kind: 'thsr' })}
      />
    </>
  );
}
