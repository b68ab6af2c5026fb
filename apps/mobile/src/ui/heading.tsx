import type { ReactElement, ReactNode } from 'react';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

interface HeadingProps {
  title: string;
  subtitle?: string;
  variant?: 'heading' | 'title';
  align?: 'left' | 'center';
  trailing?: ReactNode;
}

export function Heading({
  title,
  subtitle,
  variant = 'heading',
  align,
  trailing,
}: HeadingProps): ReactElement {
  return (
    <Row gap="md">
      <Column flex={1} gap={variant === 'title' ? 'sm' : 'xs'}>
        <Text role="heading" variant={variant} align={align}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text color="textSecondary" align={align}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
