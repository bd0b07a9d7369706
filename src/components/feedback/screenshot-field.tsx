import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenshotThumbnail } from '@/components/feedback/screenshot-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import type { LocalPhoto } from '@/lib/services';

type ScreenshotFieldProps = {
  screenshot: LocalPhoto | null;
  onChange: (screenshot: LocalPhoto | null) => void;
  /** The hint of the text field above. It shares the button's row, so the form keeps its height. */
  textHint?: string;
};

export function ScreenshotField({
  screenshot,
  onChange,
  textHint,
}: ScreenshotFieldProps): ReactNode {
  const { photos } = useContainer().services;
  const pickPhoto = usePickPhoto();

  function removeScreenshot(photo: LocalPhoto): void {
    onChange(null);
    void photos.deletePhoto(photo);
  }

  return (
    <View>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.hint}>
          {textHint ? (
            <AppText variant="caption" color="textSecondary">
              {textHint}
            </AppText>
          ) : null}
        </View>
        {screenshot === null && (
          <Button
            variant="link"
            icon="image-outline"
            label="Add screenshot"
            onPress={async () => onChange(await pickPhoto('gallery'))}
          />
        )}
      </View>
      {screenshot && (
        <Card variant="outlined" style={[styles.row, styles.attachment]}>
          <ScreenshotThumbnail url={screenshot.uri} />
          <View style={styles.description}>
            <AppText variant="calloutStrong">Screenshot</AppText>
            <AppText variant="caption" color="textSecondary">
              Only the team will see it.
            </AppText>
          </View>
          <IconButton
            variant="plain"
            icon="trash-outline"
            label="Remove screenshot"
            onPress={() => removeScreenshot(screenshot)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  attachment: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.sm },
  description: { flex: 1 },
});
