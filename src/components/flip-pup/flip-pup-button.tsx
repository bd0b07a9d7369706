import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';

type FlipPupButtonProps = { compact?: boolean; style?: StyleProp<ViewStyle> };

export function FlipPupButton(props: FlipPupButtonProps): ReactNode {
  return (
    <Button
      icon="paw"
      label="Play Flip Pup"
      onPress={() => router.navigate('/flip-pup')}
      {...props}
    />
  );
}
