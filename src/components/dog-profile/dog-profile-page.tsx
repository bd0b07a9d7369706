import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileHeader, ProfileSkeleton } from '@/components/dog-profile/profile-header';
import { ProfileMenu } from '@/components/dog-profile/profile-menu';
import { ProfileTopBar } from '@/components/dog-profile/profile-top-bar';
import { DogPostsList } from '@/components/posts/dog-posts-list';
import { Button } from '@/components/ui/button';
import { CenteredPage } from '@/components/ui/centered-page';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { sizes } from '@/constants/theme';
import { useDogProfile } from '@/hooks/use-dog-profile';
import { useTheme } from '@/hooks/use-theme';
import { navigateBack } from '@/lib/navigation';

const MAX_PICTURE_HEIGHT_RATIO = 0.48;

export function DogProfilePage({ dogId }: { dogId: string }): ReactNode {
  const { colors } = useTheme();
  const query = useDogProfile(dogId);
  const dog = query.data;
  const { width, height } = useWindowDimensions();
  const pictureHeight = Math.min(width, Math.round(height * MAX_PICTURE_HEIGHT_RATIO));
  const collapseOffset = pictureHeight - useSafeAreaInsets().top - 2 * sizes.header;
  const [isCollapsed, setIsCollapsed] = useState(false);

  function renderContent(): ReactNode {
    if (dog) {
      return (
        <DogPostsList
          dogId={dogId}
          header={<ProfileHeader dog={dog} pictureHeight={pictureHeight} />}
          onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
        />
      );
    }
    if (dog === null) {
      return (
        <CenteredPage>
          <EmptyState title="This pup isn’t around" text="Their profile is no longer available.">
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        </CenteredPage>
      );
    }
    if (query.isLoading) return <ProfileSkeleton pictureHeight={pictureHeight} />;
    return (
      <CenteredPage>
        <QueryFallback query={query} />
      </CenteredPage>
    );
  }

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <ProfileTopBar
        title={dog && isCollapsed ? dog.name : null}
        action={<ProfileMenu dog={dog ?? null} />}
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
