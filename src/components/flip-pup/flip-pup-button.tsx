import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { openFlipPup } from '@/lib/navigation';

type FlipPupButtonProps = { compact?: boolean; style?: StyleProp<ViewStyle> };

export function FlipPupButton(props: FlipPupButtonProps): ReactNode {
  return <Button icon="paw" label="Play Flip Pup" onPress={openFlipPup} {...props} />;
}
