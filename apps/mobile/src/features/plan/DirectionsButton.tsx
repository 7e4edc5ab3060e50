import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { IconButton } from '../../kit/index.ts';
import type { TripPlace } from './trip.ts';

interface DirectionsButtonProps {
  to: TripPlace;
  /** Quieter than in a header. */
  inRow?: boolean;
}

/** Opens the Plan tab on the way from where the rider is to a place. */
export function DirectionsButton({ to, inRow = false }: DirectionsButtonProps): ReactElement {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  return (
    <IconButton
      glyph={Route}
      {...(inRow && { size: 18, colour: 'muted' })}
      label={t('plan.directionsTo', { place: say(to.name) })}
      onPress={() => navigate('Tabs', { screen: 'Plan', params: { to } }, { pop: true })}
    />
  );
}
