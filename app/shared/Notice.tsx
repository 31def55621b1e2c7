import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ROW_GAP } from '@/constants/layout';

import { useAnnouncement } from './useAnnouncement';

/** A `Banner` at the top of a screen. The screen reader speaks its title when it appears. */
export function Notice(props: ComponentProps<typeof Banner>): ReactElement {
  useAnnouncement(props.title);
  return (
    <View style={styles.notice}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: 2 * ROW_GAP } });
