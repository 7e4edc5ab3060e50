import type { LocationService } from '@lailo/mobile/src/ports/location.ts';
import { answerPrompt, usePhone } from './phone.ts';

export const location: LocationService = {
  permission: async () => usePhone.getState().locationPermission,
  requestPermission: async () => answerPrompt('locationPermission'),
  openSettings: async () => void usePhone.setState({ locationPermission: 'granted' }),

  async watch(listener) {
    const { position } = usePhone.getState();
    if (position) listener(position);
    return usePhone.subscribe((phone, before) => {
      if (phone.position && phone.position !== before.position) listener(phone.position);
    });
  },
};
