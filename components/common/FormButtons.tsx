import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { screenStyles } from './Screen';

interface FormButtonsProps {
  canSave: boolean;
  onSave: () => void;
  onCancel: () => void;
}

export function FormButtons({ canSave, onSave, onCancel }: FormButtonsProps): ReactElement {
  return (
    <View style={screenStyles.controlRow}>
      <Button label="Cancel" onPress={onCancel} style={styles.cancel} />
      <Button
        label="Save"
        variant="primary"
        disabled={!canSave}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cancel: { flexGrow: 1 }, save: { flexGrow: 4 } });
