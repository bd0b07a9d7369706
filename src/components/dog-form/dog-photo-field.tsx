import { type ReactNode, useEffect, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { PhotoSourceButtons } from '@/components/ui/photo-source-buttons';
import { radii, spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import type { DogFormValues } from '@/hooks/use-dog-form';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useTheme } from '@/hooks/use-theme';
import type { LocalPhoto, PhotoSource } from '@/lib/services';

const AVATAR_SIZE = 116;

type DogPhotoFieldProps = { control: Control<DogFormValues>; dogId: string };

export function DogPhotoField({ control, dogId }: DogPhotoFieldProps): ReactNode {
  const { colors } = useTheme();
  const { photos } = useContainer().services;
  const pickPhoto = usePickPhoto();
  const [pickedPhoto, setPickedPhoto] = useState<LocalPhoto | null>(null);
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const photoUrl = typeof photo === 'string' ? photo : photo?.uri;

  useEffect(() => {
    // A picked file is needed only until it is replaced or the form closes.
    if (pickedPhoto) return () => void photos.deletePhoto(pickedPhoto);
  }, [photos, pickedPhoto]);

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const newPhoto = await pickPhoto(source);
    if (newPhoto === null) return;
    setPickedPhoto(newPhoto);
    onChange(newPhoto);
  }

  return (
    <View
      role="group"
      aria-label="Photo"
      style={[styles.field, { backgroundColor: colors.primaryTint }]}
    >
      <View>
        <Avatar dog={{ id: dogId, name: '', photo_url: photoUrl }} size={AVATAR_SIZE} ring="card" />
        {photo !== null && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            onPress={() => onChange(null)}
            style={styles.remove}
          />
        )}
      </View>
      <View style={styles.buttons}>
        <PhotoSourceButtons onPress={replacePhoto} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
  remove: { position: 'absolute', right: -spacing.sm, bottom: -spacing.sm },
  buttons: { flex: 1, gap: spacing.sm },
});
