import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar, type AvatarDog } from '@/components/ui/avatar';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { type ColorToken, spacing } from '@/constants/theme';

type DogRowProps = Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  dog: AvatarDog;
  subtitle?: string;
  /** Emphasises the subtitle in this colour. */
  subtitleColor?: ColorToken;
  /** A line below the subtitle, which is then limited to one line. */
  footnote?: string;
  isWagging?: boolean;
  onPress?: () => void;
  /** Controls beside the pressable area: a screen reader cannot reach nested ones. */
  trailing?: ReactNode;
};

export function DogRow({
  dog,
  subtitle,
  subtitleColor,
  footnote,
  isWagging,
  onPress,
  trailing,
  ...touchableProps
}: DogRowProps): ReactNode {
  const content = (
    <>
      <Avatar dog={dog} isWagging={isWagging} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={1}>
          {dog.name}
        </AppText>
        {subtitle ? (
          <AppText
            variant={subtitleColor ? 'captionStrong' : 'caption'}
            color={subtitleColor ?? 'textSecondary'}
            numberOfLines={footnote ? 1 : 2}
          >
            {subtitle}
          </AppText>
        ) : null}
        {footnote ? (
          <AppText variant="caption" color="textSecondary">
            {footnote}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '45%', paddingRight: spacing.md, paddingVertical: spacing.sm },
});
