import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMember } from '@/hooks/use-member';
import { usePermissions } from '@/hooks/use-permissions';
import { useSettings } from '@/hooks/use-settings';

/** Opens the permission steps once, when a member who lacks a permission sees the calling screen. */
export function usePermissionOnboarding(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const member = useMember();
  const { missingPermission } = usePermissions();
  const hasSeenSteps = useSettings((settings) => settings.hasSeenPermissionSteps);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const shouldOpen = isFocused && member !== null && missingPermission !== null && !hasSeenSteps;

  useEffect(() => {
    if (!shouldOpen) return;
    updateSettings({ hasSeenPermissionSteps: true });
    navigation.navigate('Permissions');
  }, [shouldOpen, navigation, updateSettings]);
}
