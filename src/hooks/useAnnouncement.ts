import { useEffect } from 'react';

import { announceMessage } from '@/services/device/screenReader';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
