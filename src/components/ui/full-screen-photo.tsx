import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/app-modal';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { useZoom } from '@/components/ui/use-zoom';
import { darkTheme, spacing } from '@/constants/theme';

type FullScreenPhotoProps = {
  /** The viewer is closed while this is null. */
  url: string | null;
  /** Read by screen readers. */
  label?: string;
  onClose: () => void;
};

export function FullScreenPhoto({
  url,
  label = 'Photo',
  onClose,
}: FullScreenPhotoProps): ReactNode {
  return (
    <AppModal
      aria-label={label}
      animationType="fade"
      transparent
      visible={url !== null}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        {url !== null && <ZoomablePhoto url={url} label={label} onClose={onClose} />}
      </View>
    </AppModal>
  );
}

function ZoomablePhoto({ url, label, onClose }: FullScreenPhotoProps & { url: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, style, isZoomed, toggleZoom } = useZoom(aspectRatio, onClose);

  return (
    <>
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, style]}>
            <Photo
              url={url}
              label={label}
              contentFit="contain"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { top: insets.top + spacing.md }]}>
        <IconButton icon="close" label="Close photo" onPress={onClose} />
        <IconButton
          icon={isZoomed ? 'contract' : 'expand'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
  fill: { flex: 1 },
  photo: { flex: 1, backgroundColor: 'transparent' },
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
