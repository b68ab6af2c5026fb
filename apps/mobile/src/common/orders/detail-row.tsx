import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

interface DetailRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value?: string;
  trailing?: ReactNode;
}

/** Its icon has the width of a stop symbol, so that its text aligns with `RouteStops`. */
export function DetailRow({ icon, ...rowProps }: DetailRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<Icon icon={icon} size={16} color="textSecondary" />} />;
}
