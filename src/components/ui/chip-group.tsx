import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';

export type ChipOption<Value> = { value: Value; label: string; icon?: IconName };

type CommonProps<Value> = {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  options: readonly ChipOption<Value>[];
  /** Lays the chips out in an even grid, for options that would leave one alone on a row. */
  twoColumns?: boolean;
  threeColumns?: boolean;
};

type ChipGroupProps<Value> = CommonProps<Value> & {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value>({ value, onChange, ...props }: ChipGroupProps<Value>): ReactNode {
  return (
    <ChipList
      {...props}
      chipRole="radio"
      isSelected={(candidate) => candidate === value}
      onPress={onChange}
    />
  );
}

type MultiChipGroupProps<Value> = CommonProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function MultiChipGroup<Value>({
  values,
  onChange,
  ...props
}: MultiChipGroupProps<Value>): ReactNode {
  const isSelected = (value: Value) => values.includes(value);
  const toggleValue = (value: Value) =>
    onChange(isSelected(value) ? values.filter((other) => other !== value) : [...values, value]);

  return <ChipList {...props} chipRole="checkbox" isSelected={isSelected} onPress={toggleValue} />;
}

type ChipListProps<Value> = CommonProps<Value> & {
  chipRole: 'radio' | 'checkbox';
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
};

function ChipList<Value>({
  label,
  hideLabel = false,
  options,
  twoColumns = false,
  threeColumns = false,
  chipRole,
  isSelected,
  onPress,
}: ChipListProps<Value>): ReactNode {
  return (
    <Field label={hideLabel ? undefined : label}>
      <View
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={styles.list}
      >
        {options.map((option) => (
          <Chip
            key={option.label}
            role={chipRole}
            label={option.label}
            icon={option.icon}
            selected={isSelected(option.value)}
            onPress={() => onPress(option.value)}
            style={[
              styles.chip,
              twoColumns && styles.halfWidthChip,
              threeColumns && styles.thirdWidthChip,
            ]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that enlarges each chip's touch target.
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  chip: { flexGrow: 1 },
  halfWidthChip: { flexBasis: '40%' },
  thirdWidthChip: { minWidth: '30%' },
});
