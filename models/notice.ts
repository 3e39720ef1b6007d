import type {IconName} from '../assets/svgs';

export interface NoticeOption {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** A message with one action, or a menu. */
export interface Notice {
  title: string;
  body?: string;
  action?: NoticeOption;
  options?: NoticeOption[];
}
