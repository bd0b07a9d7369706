import { useRef } from 'react';

import { useContainer } from '@/hooks/use-container';
import type { LocalPhoto, PhotoSource } from '@/lib/services';
import { showSettingsToast, showToast } from '@/store/toast-store';

/** The returned function resolves to null when no photo was picked, and explains a failure. */
export function usePickPhoto(): (source: PhotoSource) => Promise<LocalPhoto | null> {
  const { photos, system } = useContainer().services;
  const isPickerOpen = useRef(false);

  return async (source) => {
    if (isPickerOpen.current) return null;
    isPickerOpen.current = true;
    const result = await photos.pickPhoto(source).catch(() => null);
    isPickerOpen.current = false;
    if (result === null) {
      showToast({ message: 'We couldn’t get that photo. Please try another.' });
    } else if (result.status === 'denied') {
      showSettingsToast(system, 'Allow camera access to take a photo.');
    }
    return result?.status === 'picked' ? result.photo : null;
  };
}
