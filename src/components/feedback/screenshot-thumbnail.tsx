import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/ui/photo';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function ScreenshotThumbnail({ url }: { url: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Photo
      url={url}
      size="small"
      label="Your screenshot"
      style={[styles.thumbnail, { borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
