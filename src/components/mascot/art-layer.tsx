import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { G, Svg } from 'react-native-svg';

import { outlineProps } from '@/components/mascot/art-colors';

type ArtLayerProps = {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
};

/**
 * One 240 by 240 layer of a drawing, scaled to its parent. A moving part has its own layer, so
 * that animating it transforms a view and redraws no SVG.
 */
export function ArtLayer({ style, children }: ArtLayerProps): ReactNode {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 240 240">
        <G {...outlineProps}>{children}</G>
      </Svg>
    </Animated.View>
  );
}
