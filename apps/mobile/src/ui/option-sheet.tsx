import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ModalSheet } from './modal-sheet.tsx';
import { RadioRow } from './radio-row.tsx';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Followed by `onClose`. */
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(optionValue: Value): void {
    onChange(optionValue);
    sheetProps.onClose();
  }

  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <RadioRow
            key={optionValue}
            title={label}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
            {...rowProps}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
