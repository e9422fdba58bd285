import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { MEMBER_TYPE_LABELS } from '@/constants/member-types';
import { useTheme } from '@/hooks/use-theme';
import type { MemberResponse } from '@/lib/api-types.generated';
import { joinDetails } from '@/utils/text';

interface MemberSummaryProps {
  member: MemberResponse;
  onOpenCard: () => void;
}

export function MemberSummary({ member, onOpenCard }: MemberSummaryProps): ReactElement {
  const { colors } = useTheme();
  const [initial] = member.name.toUpperCase();
  const isSuspended = member.status === 'suspended';
  const details = joinDetails(MEMBER_TYPE_LABELS[member.type], member.libraryId);

  return (
    <Card
      aria-label={`${member.name}, ${details}${isSuspended ? ', suspended' : ''}. Show library card`}
      onPress={onOpenCard}
      style={styles.card}
    >
      <View style={[styles.avatar, { backgroundColor: colors.primaryTint }]}>
        <Text variant="heading" color="primary">
          {initial}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">{member.name}</Text>
        <Text variant="caption" color="secondaryText">
          {details}
        </Text>
        {isSuspended && <Badge label="Suspended" tone="danger" />}
      </View>
      <Icon name="barcode-outline" size={26} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  avatar: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  texts: { flex: 1, gap: 3 },
});
