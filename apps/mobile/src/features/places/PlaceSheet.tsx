import {
  faultOfLabel,
  MAX_LABEL_LENGTH,
  nameOfLabel,
  namesakeOf,
  PLACE_ROLES,
  ROLE_LABELS,
  roleOfLabel,
  type PlaceDraft,
  type PlaceRole,
  type SavedPlace,
} from '@lailo/transit/places';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Button, SegmentBar, Sheet, Text, TextField } from '../../kit/index.ts';
import { useSavedPlaces } from './store.ts';
import { usePlaceActions } from './usePlaceActions.ts';

type Choice = PlaceRole | 'custom';

function freeRole(places: readonly SavedPlace[]): PlaceRole | undefined {
  return PLACE_ROLES.find((role) => !places.some(({ label }) => roleOfLabel(label) === role));
}

/** Saves a new place, or renames or deletes a saved one. */
export function PlaceSheet({
  place,
  onClose,
}: {
  place: PlaceDraft;
  onClose(): void;
}): ReactElement {
  const { t, say } = useWords();
  const places = useSavedPlaces();
  const { save, remove } = usePlaceActions();
  const isSaved = places.some(({ id }) => id === place.id);
  const role = roleOfLabel(place.label);
  const [choice, setChoice] = useState<Choice>((isSaved ? role : freeRole(places)) ?? 'custom');
  const [typed, setTyped] = useState(role ? '' : place.label);
  const [tried, setTried] = useState(false);

  const draft = { ...place, label: choice === 'custom' ? typed : say(ROLE_LABELS[choice]) };
  const fault = faultOfLabel(draft.label);
  const shownFault = tried || fault === 'tooLong' ? fault : undefined;
  const namesake = namesakeOf(places, draft);

  function submit(): void {
    setTried(true);
    if (fault) return;
    save(draft);
    onClose();
  }

  return (
    <Sheet title={t(isSaved ? 'places.editTitle' : 'places.saveTitle')} onClose={onClose}>
      <Text colour="muted">{place.address}</Text>
      <SegmentBar<Choice>
        options={[
          ...PLACE_ROLES.map((value) => ({ value, label: say(ROLE_LABELS[value]) })),
          { value: 'custom', label: t('places.custom') },
        ]}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' && (
        <TextField
          label={t('places.label')}
          value={typed}
          onChangeText={setTyped}
          error={shownFault && t(`places.faults.${shownFault}`, { most: MAX_LABEL_LENGTH })}
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
      {namesake && (
        <Banner
          glyph={Replace}
          message={t('places.replaces', {
            name: say(nameOfLabel(namesake.label)),
            address: namesake.address,
          })}
        />
      )}
      <Button label={t('common.save')} onPress={submit} />
      {isSaved && (
        <Button
          look="destructive"
          glyph={Trash}
          label={t('places.delete')}
          onPress={() => {
            remove(place);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
