import {
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/app/AppContext';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createThemedStyles } from '@/components/theme';
import { FADE_DURATION_MS } from '@/constants/animations';
import type { Glyph } from '@/constants/glyph';
import { RADIUS, SCREEN_PADDING, SHEET_RADIUS } from '@/constants/layout';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  glyph?: Glyph;
  trailing?: ReactNode;
  buttons: ReactNode[];
}

/** The frame of every sheet and dialog. It takes focus, and its content scrolls above its buttons. */
export function Sheet({
  title,
  subtitle,
  glyph,
  trailing,
  buttons,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { screenReader } = useServices();
  const headingRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    // A view cannot take focus while it is still transparent.
    const timer = setTimeout(
      () => headingRef.current && screenReader.focus(headingRef.current),
      FADE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [screenReader]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View ref={headingRef} accessible role="heading" tabIndex={-1} style={styles.heading}>
          {glyph && (
            <View style={styles.iconTile}>
              <Icon glyph={glyph} size={28} />
            </View>
          )}
          <View style={styles.titles}>
            <Text variant={glyph ? 'rowTitle' : 'heading'}>{title}</Text>
            {subtitle && (
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </View>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow>{buttons}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: SHEET_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  content: { gap: 14, padding: SCREEN_PADDING, paddingBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconTile: { padding: 10, borderRadius: RADIUS, backgroundColor: colors.surfaceTint },
  titles: { flex: 1 },
  buttons: { padding: SCREEN_PADDING },
}));
