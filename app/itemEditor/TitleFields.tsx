import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
import { IconButton } from '@/components/common/Button';
import { screenStyles } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { Star } from '@/components/items/Star';
import { createThemedStyles } from '@/components/theme';
import { getItemIcon } from '@/constants/icons';
import { CONTROL_GAP, CONTROL_SIZE, ROW_GAP } from '@/constants/layout';

import type { DraftProps } from './draftProps';

interface TitleFieldsProps extends DraftProps {
  autoFocus: boolean;
  onPickIcon: () => void;
}

/** The icon button, the title and the star. */
export function TitleFields({
  draft,
  errors,
  onChange,
  autoFocus,
  onPickIcon,
}: TitleFieldsProps): ReactElement {
  const styles = useStyles();
  const icon = getItemIcon(draft.iconId);
  return (
    <View style={styles.group}>
      <View style={screenStyles.controlRow}>
        <IconButton
          label={`Icon: ${icon.name}`}
          glyph={icon.glyph}
          onPress={onPickIcon}
          style={styles.iconButton}
        />
        <TextField
          label="Title"
          placeholder="What to check"
          shortPlaceholder="Title"
          value={draft.title}
          onChangeText={(title) => onChange({ title })}
          hasError={errors.title !== undefined}
          autoFocus={autoFocus}
          enterKeyHint="done"
          style={styles.title}
        />
        <Touchable
          role="checkbox"
          label="Star"
          aria-checked={draft.starred}
          onPress={() => onChange({ starred: !draft.starred })}
          style={styles.starButton}
        >
          <Star isFilled={draft.starred} />
        </Touchable>
      </View>
      {errors.title && (
        <View style={styles.error}>
          <AnnouncedMessage message={errors.title} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: ROW_GAP, paddingTop: 2, paddingBottom: ROW_GAP },
  iconButton: { backgroundColor: colors.surface },
  title: { flex: 1 },
  starButton: {
    width: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
  error: { marginLeft: CONTROL_SIZE + CONTROL_GAP },
}));
