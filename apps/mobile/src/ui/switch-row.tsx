import type { ReactElement } from 'react';
import { ListRowContent, type ListRowContentProps } from './list-row-content.tsx';
import { Switch } from './switch.tsx';
import type { ColorToken } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface SwitchRowProps extends ListRowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  activeColor?: ColorToken;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function SwitchRow({
  isOn,
  onChange,
  activeColor,
  isDisabled,
  'aria-label': accessibleName,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={accessibleName}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      isDisabled={isDisabled}
      disabledOpacity={1}
      pressedScale={1}
    >
      <ListRowContent {...contentProps}>
        <Switch isOn={isOn} activeColor={activeColor} isDisabled={isDisabled} />
      </ListRowContent>
    </Touchable>
  );
}
