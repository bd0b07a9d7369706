import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeAreaMap } from '@/components/home-area/home-area-map';
import { AppModal } from '@/components/ui/app-modal';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { PageFrame } from '@/components/ui/page-frame';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { roundToHomeArea } from '@/data/home-area';
import type { Coordinates } from '@/data/position';

type HomeAreaMapModalProps = {
  initialArea: Coordinates | null;
  initialCenter: Coordinates | null;
  onChoose: (homeArea: Coordinates) => void;
  onClose: () => void;
};

/** A modal and not a route, so that a form which is not saved yet can open it too. */
export function HomeAreaMapModal({
  initialArea,
  initialCenter,
  onChoose,
  onClose,
}: HomeAreaMapModalProps): ReactNode {
  const padding = useContentPadding();
  const [area, setArea] = useState(initialArea);

  function confirmArea(): void {
    if (area) onChoose(area);
    onClose();
  }

  const header = (
    <>
      <AppText role="heading" variant="title" style={styles.title}>
        Choose your home area
      </AppText>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </>
  );

  return (
    <AppModal aria-label="Choose your home area" animationType="slide" onRequestClose={onClose}>
      <PageFrame header={header}>
        <HomeAreaMap
          area={area}
          initialCenter={initialCenter}
          onPress={(position) => setArea(roundToHomeArea(position))}
        />
        <View style={[styles.footer, padding]}>
          <AppText aria-live="polite" variant="callout" color="textSecondary" align="center">
            {area
              ? 'We keep this area, not the spot you tapped.'
              : 'Zoom in and tap your neighbourhood.'}
          </AppText>
          <Button label="Use this area" disabled={area === null} onPress={confirmArea} />
        </View>
      </PageFrame>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
