import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_START_DISTANCE } from '@/components/flip-pup/use-card-swipe';

type TapAreaProps = ViewProps & { testID: string; onTap: () => void };

/** Unlike a Pressable, it ignores a touch that moves within it, so a drag is never also a tap. */
export function TapArea({ testID, onTap, ...viewProps }: TapAreaProps): ReactNode {
  const tapGesture = Gesture.Tap()
    .withTestId(testID)
    .maxDistance(DRAG_START_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  return (
    <GestureDetector gesture={tapGesture}>
      <View testID={testID} collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
