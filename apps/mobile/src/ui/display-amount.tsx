import type { ReactElement } from 'react';
import { Text } from './text.tsx';
import type { ColorToken, TextVariant } from './tokens.ts';

const MAX_DISPLAY_LARGE_LENGTH = '99,999₮'.length;
const MAX_DISPLAY_LENGTH = '9,999,999₮'.length;
const MAX_DISPLAY_SMALL_LENGTH = '10,000–99,999₮'.length;

type AmountSize = 'extraLarge' | 'large' | 'medium';

interface DisplayAmountProps {
  children: string;
  size?: AmountSize;
  color?: ColorToken;
  align?: 'left' | 'center';
}

function getTextVariant(size: AmountSize, textLength: number): TextVariant {
  if (size === 'extraLarge' && textLength <= MAX_DISPLAY_LARGE_LENGTH) {
    return 'displayLarge';
  }
  if (size !== 'medium' && textLength <= MAX_DISPLAY_LENGTH) {
    return 'display';
  }
  return textLength <= MAX_DISPLAY_SMALL_LENGTH ? 'displaySmall' : 'heading';
}

/** The dominant number of a screen. Longer text gets a smaller font and stays on one line. */
export function DisplayAmount({
  children,
  size = 'large',
  color,
  align,
}: DisplayAmountProps): ReactElement {
  return (
    <Text
      variant={getTextVariant(size, children.length)}
      color={color}
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </Text>
  );
}
