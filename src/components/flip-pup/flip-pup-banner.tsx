import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { DogSummary } from '@/api/types.gen';
import { artColors, getDogColors } from '@/components/mascot/art-colors';
import { DogFace } from '@/components/mascot/dog-face';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useDeckPreview } from '@/hooks/use-deck-preview';
import { useTheme } from '@/hooks/use-theme';
import { openFlipPup } from '@/lib/navigation';

type PicturedDog = Pick<DogSummary, 'id' | 'photo_url'>;

/** Drawn while the deck has no dog to show. Each id only selects a coat and a background. */
const DRAWN_FRONT_DOG: PicturedDog = { id: 'front', photo_url: null };
const DRAWN_BACK_DOG: PicturedDog = { id: 'back', photo_url: null };

export function FlipPupBanner(): ReactNode {
  const { colors, shadows } = useTheme();
  const [frontDog = DRAWN_FRONT_DOG, backDog = DRAWN_BACK_DOG] = useDeckPreview();

  return (
    <Touchable
      aria-label="Flip Pup, meet new pups nearby"
      onPress={openFlipPup}
      style={[styles.banner, { backgroundColor: colors.primary, boxShadow: shadows.raised }]}
    >
      <View aria-hidden style={styles.thumbnails}>
        <CardThumbnail dog={backDog} style={styles.backThumbnail} />
        <CardThumbnail dog={frontDog} style={styles.frontThumbnail} />
      </View>
      <View style={styles.text}>
        <AppText variant="title" color="onPrimary">
          Flip Pup
        </AppText>
        <AppText variant="caption" color="onPrimary">
          Meet new pups nearby
        </AppText>
      </View>
      <View style={[styles.arrow, { backgroundColor: colors.onPrimary }]}>
        <Icon name="arrow-forward" color="primary" />
      </View>
    </Touchable>
  );
}

type CardThumbnailProps = { dog: PicturedDog; style: StyleProp<ViewStyle> };

function CardThumbnail({ dog, style }: CardThumbnailProps): ReactNode {
  const { background, coat } = getDogColors(dog.id);
  return (
    <View style={[styles.thumbnail, style]}>
      <View style={[styles.picture, { backgroundColor: background }]}>
        {dog.photo_url ? (
          <Photo url={dog.photo_url} size="small" style={StyleSheet.absoluteFill} />
        ) : (
          <DogFace size={40} coat={coat} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
  },
  thumbnails: { flexDirection: 'row', marginRight: spacing.xs },
  thumbnail: {
    width: 44,
    height: 54,
    padding: 2,
    borderRadius: radii.sm,
    backgroundColor: artColors.highlight,
  },
  backThumbnail: { transform: [{ rotate: '-10deg' }] },
  frontThumbnail: { marginLeft: -18, transform: [{ rotate: '8deg' }] },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm - 2,
    overflow: 'hidden',
  },
  text: { flex: 1 },
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
