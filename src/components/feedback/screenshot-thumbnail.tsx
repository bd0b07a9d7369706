import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/ui/photo';
import { radii, sizes } from '@/constants/theme';

export function ScreenshotThumbnail({ url }: { url: string }): ReactNode {
  return <Photo url={url} size="small" label="Your screenshot" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.sm },
});
