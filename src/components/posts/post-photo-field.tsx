import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Mascot } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { PhotoSourceButtons } from '@/components/ui/photo-source-buttons';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useTheme } from '@/hooks/use-theme';
import type { LocalPhoto, PhotoSource } from '@/lib/services';

const MIN_PREVIEW_HEIGHT_RATIO = 0.28;

type PostPhotoFieldProps = {
  photo: LocalPhoto | null;
  error?: string;
  onChange: (photo: LocalPhoto | null) => void;
};

export function PostPhotoField({ photo, error, onChange }: PostPhotoFieldProps): ReactNode {
  const { colors } = useTheme();
  const minHeight = Math.round(useWindowDimensions().height * MIN_PREVIEW_HEIGHT_RATIO);
  const pickPhoto = usePickPhoto();
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);

  async function replacePhoto(source: PhotoSource): Promise<void> {
    if (busySource !== null) return;
    setBusySource(source);
    const pickedPhoto = await pickPhoto(source);
    setBusySource(null);
    if (pickedPhoto) onChange(pickedPhoto);
  }

  return (
    <Field error={error} style={styles.field}>
      <View style={[styles.preview, { minHeight, backgroundColor: colors.primaryTint }]}>
        {photo ? (
          <>
            <Photo url={photo.uri} blurRadius={40} style={StyleSheet.absoluteFill} />
            <Photo url={photo.uri} label="Your photo" contentFit="contain" style={styles.photo} />
            <IconButton
              icon="trash-outline"
              label="Remove photo"
              onPress={() => onChange(null)}
              style={styles.remove}
            />
          </>
        ) : (
          <Touchable onPress={() => replacePhoto('gallery')} style={styles.placeholder}>
            <Mascot pose="wag" size={minHeight * 0.65} />
            <AppText variant="heading" align="center">
              Add a photo from playtime
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.buttons}>
        <PhotoSourceButtons
          busySource={busySource}
          onPress={replacePhoto}
          buttonStyle={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  preview: { flexGrow: 1, borderRadius: radii.xl, overflow: 'hidden' },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  remove: { position: 'absolute', top: spacing.md, right: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flex: 1 },
});
