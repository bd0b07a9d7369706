import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useImageSource } from '@/hooks/use-image-source';
import { useTheme } from '@/hooks/use-theme';

type PhotoProps = Pick<
  ImageProps,
  'style' | 'contentFit' | 'blurRadius' | 'onLoad' | 'onLoadEnd'
> & {
  /** A photo URL from the API, or a local file's URI. */
  url: string;
  size?: 'small';
  /** Defaults to `url`. While it is unchanged, the old photo stays until a new `url` has loaded. */
  recyclingKey?: string;
  /** Read by screen readers. Without it the photo is decorative. */
  label?: string;
};

export function Photo({ url, size, label, style, ...imageProps }: PhotoProps): ReactNode {
  const { colors } = useTheme();
  const source = useImageSource(url, size);

  return (
    <Image
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      draggable={false}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      style={[{ backgroundColor: colors.border }, style]}
      {...imageProps}
    />
  );
}
