import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupCell } from '@/components/ui/group-cell';
import { SectionHeading } from '@/components/ui/section-heading';
import { spacing } from '@/constants/theme';

type SettingsGroupProps = {
  title?: string;
  role?: 'radiogroup';
  /** Each direct child is one row. */
  children: ReactNode;
};

export function SettingsGroup({ title, role, children }: SettingsGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? <SectionHeading small title={title} /> : null}
      <View role={role ?? 'group'} aria-label={title}>
        {rows.map((row, index) => (
          <GroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </GroupCell>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
