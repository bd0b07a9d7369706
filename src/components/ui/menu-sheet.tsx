import { type ReactNode, useRef } from 'react';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  subtitle?: string;
  destructive?: boolean;
  /** Runs after the menu has closed, so it may open another sheet. */
  onPress: () => void;
};

type MenuSheetProps = Pick<SheetProps, 'visible' | 'title' | 'message' | 'onClose'> & {
  actions: readonly MenuAction[];
};

export function MenuSheet({ actions, onClose, ...sheetProps }: MenuSheetProps): ReactNode {
  const selectedAction = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    onClose();
  }

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={runSelectedAction}>
      <SettingsGroup>
        {actions.map((action) => (
          <SettingsRow
            key={action.label}
            label={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.destructive ? 'danger' : 'accent'}
            hideChevron
            onPress={() => selectAction(action)}
          />
        ))}
      </SettingsGroup>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
