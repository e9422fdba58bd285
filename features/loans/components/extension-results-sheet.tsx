import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { ExtensionResult } from '@/features/loans/hooks/use-extend-loan';
import { formatDateWithWeekday } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { splitTitle } from '@/utils/titles';

type ExtensionResultsSheetProps = {
  results: ExtensionResult[];
  isVisible: boolean;
  onClose: () => void;
};

export function ExtensionResultsSheet({
  results,
  ...sheetProps
}: ExtensionResultsSheetProps): ReactElement {
  const extended = results.filter(({ failureMessage }) => failureMessage === null);
  const failed = results.filter(({ failureMessage }) => failureMessage !== null);
  const title =
    extended.length === 0
      ? 'No loans extended'
      : `${extended.length} of ${formatCount(results.length, 'loan')} extended`;

  return (
    <Sheet title={title} {...sheetProps}>
      <RowGroup>
        {[...extended, ...failed].map(({ loan, failureMessage }) => (
          <ListRow
            key={loan.id}
            icon={failureMessage ? 'alert-circle' : 'checkmark-circle'}
            tone={failureMessage ? 'warning' : 'success'}
            title={splitTitle(loan.itemTitle).mainTitle}
            subtitle={failureMessage ?? `Now due ${formatDateWithWeekday(loan.dueDate)}`}
          />
        ))}
      </RowGroup>
      <Button label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
