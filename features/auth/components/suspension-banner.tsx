import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useMember } from '@/hooks/use-member';

export function SuspensionBanner(): ReactElement | null {
  if (useMember()?.status !== 'suspended') return null;

  return (
    <Banner
      tone="danger"
      icon="ban"
      title="Your account is suspended"
      message="You can't book seats, place holds or extend loans. Ask at the library desk."
    />
  );
}
