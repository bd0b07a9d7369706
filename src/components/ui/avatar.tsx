import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDogColors } from '@/components/mascot/art-colors';
import { DogFace } from '@/components/mascot/dog-face';
import { Photo } from '@/components/ui/photo';
import { WaggingDot } from '@/components/ui/wagging-dot';
import { type ColorToken, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const RING_WIDTH = 2;
const FACE_SCALE = 0.92;

export type AvatarDog = { id: string; name: string; photo_url?: string | null };

type AvatarProps = {
  dog: AvatarDog;
  /** The outer diameter, ring included. */
  size?: number;
  isWagging?: boolean;
  ring?: ColorToken;
  /** Called once the photo has loaded or failed; never for a dog without one. */
  onLoadEnd?: () => void;
};

/** Decorative: the dog's name and state belong in the text or label beside it. */
export function Avatar({
  dog,
  size = 48,
  isWagging = false,
  ring,
  onLoadEnd,
}: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { background, coat } = getDogColors(dog.id);
  const pictureSize = ring ? size - 4 * RING_WIDTH : size;

  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {ring && (
        <View style={[styles.ring, { borderColor: colors[ring], backgroundColor: colors.card }]} />
      )}
      <View
        style={[
          styles.centered,
          styles.picture,
          { width: pictureSize, height: pictureSize, backgroundColor: background },
        ]}
      >
        {dog.photo_url ? (
          <Photo
            url={dog.photo_url}
            size="small"
            onLoadEnd={onLoadEnd}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <DogFace size={pictureSize * FACE_SCALE} coat={coat} />
        )}
      </View>
      {isWagging && (
        <View style={styles.dot}>
          <WaggingDot />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderWidth: RING_WIDTH, borderRadius: radii.pill },
  picture: { borderRadius: radii.pill, overflow: 'hidden' },
  dot: { position: 'absolute', right: -1, bottom: -1 },
});
