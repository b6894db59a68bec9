import { useLayoutMode } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

/** A destructive action in a row of fixed width. At large text sizes it becomes an icon. */
export function ClearButton(props: Omit<ButtonProps, 'icon' | 'variant'>) {
  return useLayoutMode().hasLargeText ? (
    <IconButton icon="trash-outline" color="danger" {...props} />
  ) : (
    <Button variant="danger" {...props} />
  );
}
