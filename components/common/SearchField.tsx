import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Icon } from './Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      role="searchbox"
      placeholder={props.label}
      shortPlaceholder="Search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      leading={
        <View style={styles.searchIcon}>
          <Icon glyph="magnify" size={22} color="textSecondary" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <Touchable label="Clear text" onPress={() => props.onChangeText('')} style={styles.clear}>
            <Icon glyph="close" size={20} color="textSecondary" />
          </Touchable>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  searchIcon: { marginLeft: 10, marginRight: -6 },
  clear: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
