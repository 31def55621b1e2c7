import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import type { Glyph } from '@/constants/glyph';
import { CONTROL_GAP, ROW_GAP } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';

export function SectionLabel({ text, glyph }: { text: string; glyph?: Glyph }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      {glyph && <Icon glyph={glyph} size={17} color="textSecondary" />}
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

interface SectionProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  label: string;
}

/** A labelled group of rows or fields. */
export function Section({ label, children, onLayout }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.section}>
      <SectionLabel text={label} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTROL_GAP,
    paddingTop: 12,
    paddingBottom: 8,
  },
  text: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  section: { paddingBottom: ROW_GAP },
  content: { gap: ROW_GAP },
}));
