import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { usePresence } from '@/hooks/use-presence';

export function PresenceBadge(): ReactElement {
  const { isInLibrary } = usePresence();
  return isInLibrary ? <Badge label="In library" tone="success" /> : <Badge label="Outside" />;
}
