import type { ImageSource } from 'expo-image';
import { useStore } from 'zustand';

import { useContainer } from '@/hooks/use-container';

/** The session token goes only with the API's relative URLs. Any other URI is a local photo. */
export function useImageSource(url: string, size?: 'small'): ImageSource | undefined {
  const { services, session } = useContainer();
  const token = useStore(session.store, (state) => state.token);

  if (!url.startsWith('/')) return { uri: services.photos.resolvePhotoUri(url) };
  if (token === null) return undefined;
  return {
    uri: `${services.apiUrl}${url}${size ? `?size=${size}` : ''}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}
