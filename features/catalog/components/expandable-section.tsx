import { useState, type ReactElement, type ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/section-header';

type ExpandableSectionProps<Item> = {
  title: string;
  items: Item[];
  collapsedCount: number;
  children: (visibleItems: Item[]) => ReactNode;
};

/** A section that shows its first `collapsedCount` items until the member asks for all. */
export function ExpandableSection<Item>({
  title,
  items,
  collapsedCount,
  children,
}: ExpandableSectionProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${items.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader
        title={title}
        action={items.length > collapsedCount ? toggleAction : undefined}
      />
      {children(isExpanded ? items : items.slice(0, collapsedCount))}
    </>
  );
}
