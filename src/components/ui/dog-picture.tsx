import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { DogPortrait } from '@/components/mascot/dog-portrait';
import type { AvatarDog } from '@/components/ui/avatar';
import { Photo } from '@/components/ui/photo';

type DogPictureProps = {
  dog: AvatarDog;
  /** Must give the picture a size, such as `flex`, `height` or `aspectRatio`. */
  style: StyleProp<ViewStyle>;
};

/** A dog's large picture: its photo, or a drawn portrait when it has none. */
export function DogPicture({ dog, style }: DogPictureProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {dog.photo_url ? (
        <Photo url={dog.photo_url} label={`Photo of ${dog.name}`} style={StyleSheet.absoluteFill} />
      ) : (
        <DogPortrait dogId={dog.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
