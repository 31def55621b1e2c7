import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { RadiusRings } from '@/components/illustrations/RadiusRings';
import { useColors } from '@/components/theme';
import { formatNumber } from '@/domain/formatting';
import { formatCoordinates, type Position, type RadiusM } from '@/domain/place';

interface PositionCardProps {
  position: Position | null;
  radiusM: RadiusM;
  isLocating: boolean;
}

function describePosition({ position, isLocating }: PositionCardProps): {
  title: string;
  detail: string;
} {
  if (isLocating)
    return { title: 'Finding your position…', detail: 'This can take a few seconds.' };
  if (!position) return { title: 'No position yet', detail: 'Set it while you are at the place.' };
  const { accuracyM } = position;
  const detail =
    accuracyM === null ? 'Position set' : `Accurate to ${formatNumber(Math.ceil(accuracyM))} m`;
  return { title: formatCoordinates(position), detail };
}

export function PositionCard(props: PositionCardProps): ReactElement {
  const colors = useColors();
  const { title, detail } = describePosition(props);
  return (
    <Card accessible aria-busy={props.isLocating} style={styles.card}>
      <RadiusRings selectedRadiusM={props.position && !props.isLocating ? props.radiusM : null} />
      {props.isLocating && (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      )}
      <Text variant="bodyStrong" style={styles.text}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, padding: 12 },
  spinner: { position: 'absolute', top: 12, right: 12 },
  text: { textAlign: 'center' },
});
