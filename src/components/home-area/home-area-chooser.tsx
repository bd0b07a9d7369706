import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeAreaMapModal } from '@/components/home-area/home-area-map-modal';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { type CachedHomeArea, getHomeAreaCenter } from '@/data/home-area';
import type { Coordinates } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import { useFindMapCenter, useLocateHomeArea, useSaveHomeArea } from '@/hooks/use-home-area';
import { useMe } from '@/hooks/use-me';

type HomeAreaChooserProps = {
  value: CachedHomeArea | null;
  /** Receives a rounded position, or null to remove the home area. */
  onChange: (homeArea: Coordinates | null) => void;
  /** Small secondary buttons, for a form that has its own main action. */
  compact?: boolean;
  disabled?: boolean;
};

export function HomeAreaChooser({
  value,
  onChange,
  compact,
  disabled,
}: HomeAreaChooserProps): ReactNode {
  const { MapView } = useContainer().services;
  const locateArea = useLocateHomeArea();
  const findMapCenter = useFindMapCenter();
  const center = getHomeAreaCenter(value);
  const buttonProps = { compact, disabled };

  return (
    <View style={styles.chooser}>
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          label="Use my location"
          icon="navigate"
          variant={compact ? 'secondary' : 'primary'}
          busy={locateArea.isPending}
          onPress={() =>
            locateArea.mutate(undefined, { onSuccess: (area) => area && onChange(area) })
          }
        />
        {MapView && (
          <Button
            {...buttonProps}
            label="Choose on map"
            icon="map-outline"
            variant="secondary"
            busy={findMapCenter.isPending}
            onPress={() => findMapCenter.mutate(center)}
          />
        )}
        {value && (
          <Button
            {...buttonProps}
            label="Remove home area"
            variant="link"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary" align={compact ? 'left' : 'center'}>
        We keep only an area about 1 km wide, never your address. Nearby owners can tell roughly
        which neighbourhood it is.
      </AppText>
      {findMapCenter.isSuccess && (
        <HomeAreaMapModal
          initialArea={center}
          initialCenter={findMapCenter.data}
          onChoose={onChange}
          onClose={findMapCenter.reset}
        />
      )}
    </View>
  );
}

/** A chooser that saves each change to the account at once. */
export function SavedHomeAreaChooser(): ReactNode {
  const { home_area: homeArea } = useMe();
  const { mutate, isPending } = useSaveHomeArea();
  return <HomeAreaChooser value={homeArea} onChange={mutate} disabled={isPending} />;
}

const styles = StyleSheet.create({
  chooser: { alignSelf: 'stretch', gap: spacing.md },
  buttons: { gap: spacing.sm },
});
