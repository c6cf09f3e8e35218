import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({ icon, title, detail, ...toggleProps }: ToggleRowProps) {
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={detail}
      accessory={<Toggle label={title} {...toggleProps} />}
    />
  );
}
