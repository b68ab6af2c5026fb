import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import type { ColorToken } from './tokens.ts';

interface AmountRowProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
  isTotal?: boolean;
}

export function AmountRow({
  label,
  value,
  valueColor,
  isTotal = false,
}: AmountRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start" paddingY={isTotal ? 'sm' : 'xs'}>
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        flex={1}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'value'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '65%' },
});
