import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import type { MapMarker } from '@/lib/services';

export function MarkerView({ marker, style }: { marker: MapMarker; style?: ViewStyle }): ReactNode {
  const props = {
    'aria-label': marker.accessibilityLabel,
    style: [marker.size, style],
    // The content is a live view here, so there is no bitmap to redraw when it is ready.
    children: marker.renderContent(() => {}),
  };
  return marker.onPress ? (
    <Pressable role="button" onPress={() => marker.onPress?.()} {...props} />
  ) : (
    <View role="img" accessible {...props} />
  );
}
