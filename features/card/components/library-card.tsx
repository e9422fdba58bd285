import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiagonalGradient } from '@/components/ui/diagonal-gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fixedColors, gradients, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MEMBER_TYPE_LABELS } from '@/constants/member-types';
import { useMaxBrightness } from '@/features/card/hooks/use-max-brightness';
import { useConfig } from '@/hooks/use-config';
import type { MemberResponse } from '@/lib/api-types.generated';

import { Barcode } from './barcode';

const MAX_LARGE_NAME_LENGTH = 16;

export function LibraryCard({ member }: { member: MemberResponse }): ReactElement {
  const libraryName = useConfig().data?.libraryName ?? 'Library';
  const isNameLong = member.name.length > MAX_LARGE_NAME_LENGTH;
  useMaxBrightness();

  return (
    <View style={styles.shadow}>
      <DiagonalGradient colors={gradients.seat} style={styles.card}>
        <View style={styles.details}>
          <View style={styles.library}>
            <View style={styles.mark}>
              <Icon name="chair" size={22} color={fixedColors.brand} />
            </View>
            <Text variant="bodyStrong" style={styles.libraryName}>
              {libraryName}
            </Text>
          </View>
          <Text variant="eyebrow" style={styles.memberType}>
            {MEMBER_TYPE_LABELS[member.type]}
          </Text>
          <Text variant={isNameLong ? 'heading' : 'title'} style={styles.memberName}>
            {member.name}
          </Text>
        </View>
        <Barcode libraryId={member.libraryId} />
      </DiagonalGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.hero, boxShadow: shadows.floating },
  card: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.hero },
  details: { padding: spacing.sm },
  library: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 40 },
  mark: { padding: 9, borderRadius: radii.button, backgroundColor: fixedColors.white },
  libraryName: { flex: 1, color: fixedColors.onGradient },
  memberType: { color: fixedColors.onGradientSecondary },
  memberName: { color: fixedColors.onGradient },
});
