import { useRecyclingState } from '@shopify/flash-list';
import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { isLongCaption, splitCaption } from '@/data/caption';

const COLLAPSED_LINE_COUNT = 3;

export function PostCaption({ caption }: { caption: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [caption]);
  const isCollapsed = isLongCaption(caption) && !isExpanded;

  return (
    <View style={[styles.caption, !isCollapsed && styles.expanded]}>
      <AppText variant="callout" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {splitCaption(caption).map(({ text, hashtag }, index) =>
          hashtag === null ? (
            text
          ) : (
            <Link
              key={index}
              href={{ pathname: '/hashtag/[tag]', params: { tag: hashtag } }}
              asChild
            >
              <AppText variant="calloutStrong" color="textAccent">
                {text}
              </AppText>
            </Link>
          ),
        )}
      </AppText>
      {isCollapsed && (
        <Button
          variant="link"
          label="Read more"
          onPress={() => setIsExpanded(true)}
          style={styles.readMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg },
  expanded: { paddingBottom: spacing.md },
  readMore: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginTop: -spacing.xs },
});
