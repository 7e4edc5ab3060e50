import { removeItem } from '@lailo/transit/ledger';
import {
  nameOfLabel,
  namesakeOf,
  savePlace,
  tidyLabel,
  type PlaceDraft,
} from '@lailo/transit/places';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import { confirmByTouch, toast } from '../../kit/index.ts';
import { usePlaceLedger } from './store.ts';

interface PlaceActions {
  save(place: PlaceDraft): void;
  remove(place: PlaceDraft): void;
}

/** Whatever loses a place offers Undo. */
export function usePlaceActions(): PlaceActions {
  const { clock } = useDevice();
  const { t, say } = useWords();

  const put = (place: PlaceDraft): void =>
    usePlaceLedger.setState((ledger) => savePlace(ledger, place, clock.now()));
  const drop = ({ id }: PlaceDraft): void =>
    usePlaceLedger.setState((ledger) => removeItem(ledger, id, clock.now()));

  function confirm(done: 'saved' | 'deleted', { label }: PlaceDraft, undo?: () => void): void {
    confirmByTouch();
    toast(
      t(`places.${done}`, { name: say(nameOfLabel(tidyLabel(label))) }),
      undo && { label: t('common.undo'), onPress: undo },
    );
  }

  return {
    save(place) {
      const { items } = usePlaceLedger.getState();
      const before = items.find(({ id }) => id === place.id);
      const replaced = namesakeOf(items, place);
      put(place);
      if (!replaced) return confirm('saved', place);
      confirm('saved', place, () => {
        // Takes the label back, and with it drops the newcomer.
        put(replaced);
        if (before) put(before);
      });
    },
    remove(place) {
      drop(place);
      confirm('deleted', place, () => put(place));
    },
  };
}
