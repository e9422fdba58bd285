import type { ComponentProps, ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type LiveTextProps = ComponentProps<typeof Text> & { children: string };

/** Text that a screen reader announces when it appears or changes, without moving its focus. */
export function LiveText(props: LiveTextProps): ReactElement {
  useAnnouncement(props.children);
  return <Text role="status" aria-live="polite" {...props} />;
}
