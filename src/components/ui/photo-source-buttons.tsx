import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import type { PhotoSource } from '@/lib/services';

const SOURCE_BUTTONS: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
];

type PhotoSourceButtonsProps = {
  busySource?: PhotoSource | null;
  onPress: (source: PhotoSource) => void;
  buttonStyle?: StyleProp<ViewStyle>;
};

export function PhotoSourceButtons({
  busySource,
  onPress,
  buttonStyle,
}: PhotoSourceButtonsProps): ReactNode {
  return SOURCE_BUTTONS.map(({ source, label, icon }) => (
    <Button
      key={source}
      compact
      variant="secondary"
      icon={icon}
      label={label}
      busy={busySource === source}
      onPress={() => onPress(source)}
      style={buttonStyle}
    />
  ));
}
