import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';

export function NewPostButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Button
      compact
      variant="secondary"
      icon="camera-outline"
      label="New post"
      onPress={() => router.navigate('/new-post')}
      style={style}
    />
  );
}
