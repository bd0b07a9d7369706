import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DogProfile } from '@/api/types.gen';
import { ProfileActions } from '@/components/dog-profile/profile-actions';
import { AppText } from '@/components/ui/app-text';
import { DogPicture } from '@/components/ui/dog-picture';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Tag, TagList } from '@/components/ui/tag';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { radii, sizes, spacing } from '@/constants/theme';
import { getNameVariant } from '@/data/card-labels';
import { formatRoughDistance } from '@/data/distance';
import { listTemperamentLabels } from '@/data/dog-labels';
import { formatDogDetails } from '@/data/dog-subtitle';
import { useIsLive } from '@/hooks/use-is-live';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';

type ProfileHeaderProps = { dog: DogProfile; pictureHeight: number };

export function ProfileHeader({ dog, pictureHeight }: ProfileHeaderProps): ReactNode {
  const isLive = useIsLive();
  const now = useNow();

  return (
    <View>
      <DogPicture dog={dog} style={{ height: pictureHeight }} />
      <DetailsPanel>
        <View style={styles.summary}>
          <View style={styles.nameRow}>
            <AppText role="heading" variant={getNameVariant(dog.name)} style={styles.name}>
              {dog.name}
            </AppText>
            {dog.is_wagging && isLive && <Tag tone="success" icon="paw" label="Wagging now" />}
          </View>
          <AppText variant="callout" color="textSecondary">
            {formatDogDetails(dog, now)}
          </AppText>
          {dog.relation !== 'self' && dog.distance_km !== null && (
            <View style={styles.distance}>
              <Icon name="location" size={16} color="textAccent" />
              <AppText variant="callout" color="textSecondary">
                {formatRoughDistance(dog.distance_km)}
              </AppText>
            </View>
          )}
        </View>
        {dog.bio ? <AppText>{dog.bio}</AppText> : null}
        <TagList labels={listTemperamentLabels(dog.temperament)} />
        <ProfileActions dog={dog} />
      </DetailsPanel>
    </View>
  );
}

export function ProfileSkeleton({ pictureHeight }: { pictureHeight: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton height={pictureHeight} radius={0} />
      <DetailsPanel>
        <Skeleton width="45%" height={32} />
        <Skeleton width="70%" height={16} />
        <Skeleton height={sizes.touchTarget} />
        <Skeleton height={sizes.control} radius={radii.md} />
      </DetailsPanel>
    </View>
  );
}

function DetailsPanel({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { paddingHorizontal } = useContentPadding();
  return (
    <View style={[styles.panel, { backgroundColor: colors.background, paddingHorizontal }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: -radii.xl,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  summary: { gap: spacing.xs },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
