import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { usePersonalLists } from '@/features/catalog/hooks/use-personal-lists';
import { useTheme } from '@/hooks/use-theme';
import { showToast } from '@/lib/toast';
import type { SavedTitle } from '@/store/catalog-store';

export function SaveTitleButton({ item }: { item: SavedTitle }): ReactElement {
  const { colors } = useTheme();
  const { savedTitles, toggleSavedTitle } = usePersonalLists();
  const isSaved = savedTitles.some(({ id }) => id === item.id);

  function toggleSaved(): void {
    toggleSavedTitle(item);
    if (!isSaved) {
      showToast({ type: 'success', title: 'Saved', message: 'Find it again on the Search tab.' });
    }
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? 'Remove from saved titles' : 'Save this title'}
      color={isSaved ? colors.danger : undefined}
      onPress={toggleSaved}
    />
  );
}
