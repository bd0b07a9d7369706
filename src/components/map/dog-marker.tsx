import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pin } from '@/api/types.gen';
import { MARKER_LABEL_HEIGHT, MarkerLabel } from '@/components/map/marker-label';
import { Avatar } from '@/components/ui/avatar';
import { useTheme } from '@/hooks/use-theme';
import type { MapMarker } from '@/lib/services';

const MARKER_WIDTH = 84;
const AVATAR_SIZE = 52;
const SELECTED_AVATAR_SIZE = 72;
const POINTER_HEIGHT = 8;
const Z_INDEXES = { stranger: 1, packMember: 2, selected: 3 };

type DogMarkerOptions = { isSelected: boolean; isDark: boolean; onPress: () => void };

export function createDogMarker(
  pin: Pin,
  { isSelected, isDark, onPress }: DogMarkerOptions,
): MapMarker {
  const { dog } = pin;
  const avatarSize = isSelected ? SELECTED_AVATAR_SIZE : AVATAR_SIZE;
  const pointerBottom = avatarSize + POINTER_HEIGHT;
  const height = pointerBottom + MARKER_LABEL_HEIGHT;
  const unselectedZIndex = pin.is_pack_member ? Z_INDEXES.packMember : Z_INDEXES.stranger;
  return {
    id: dog.id,
    position: pin,
    accessibilityLabel: `${dog.name}, Wagging`,
    size: { width: MARKER_WIDTH, height },
    anchor: { x: 0.5, y: pointerBottom / height },
    zIndex: isSelected ? Z_INDEXES.selected : unselectedZIndex,
    contentKey: [dog.name, dog.photo_url, isSelected, isDark].join(),
    renderContent: (onReady) => (
      <DogMarker dog={dog} avatarSize={avatarSize} isSelected={isSelected} onReady={onReady} />
    ),
    onPress,
  };
}

type DogMarkerProps = {
  dog: Pin['dog'];
  avatarSize: number;
  isSelected: boolean;
  onReady: () => void;
};

function DogMarker({ dog, avatarSize, isSelected, onReady }: DogMarkerProps): ReactNode {
  const { colors } = useTheme();
  const ring = isSelected ? 'primary' : 'success';
  return (
    <View onLayout={dog.photo_url ? undefined : onReady} style={styles.marker}>
      <Avatar dog={dog} size={avatarSize} ring={ring} onLoadEnd={onReady} />
      <View style={[styles.pointer, { borderTopColor: colors[ring] }]} />
      <MarkerLabel text={dog.name} isInverted={isSelected} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  // A triangle that overlaps the ring by one point.
  pointer: {
    marginTop: -1,
    borderColor: 'transparent',
    borderTopWidth: POINTER_HEIGHT + 1,
    borderLeftWidth: 7,
    borderRightWidth: 7,
  },
});
