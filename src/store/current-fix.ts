import type { LocationFix } from '@/data/position';
import type { Services } from '@/lib/services';
import { showSettingsToast, showToast } from '@/store/toast-store';

/** Never prompts. */
export async function getFixIfPermitted({ location }: Services): Promise<LocationFix | null> {
  const { foreground } = await location.getPermission();
  const canLocate = foreground === 'granted' && (await location.isEnabled());
  return canLocate ? location.getCurrentFix() : null;
}

/** Asks for permission. Resolves to the current fix, or to null after a toast that says why. */
export async function requestFix({ location, system }: Services): Promise<LocationFix | null> {
  const { foreground } = await location.requestForegroundPermission();
  if (foreground !== 'granted') {
    showSettingsToast(system, 'Allow location access to use where you are now.');
    return null;
  }
  if (!(await location.isEnabled())) {
    showToast({ message: 'Location is switched off on your phone. Switch it on and try again.' });
    return null;
  }
  const fix = await location.getCurrentFix();
  if (fix === null) showToast({ message: 'We couldn’t find where you are. Please try again.' });
  return fix;
}
