import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDataActions, useReminders } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import type { ScreenProps } from '@/app/routes';
import { BackButton } from '@/app/shared/BackButton';
import { ReminderNotices } from '@/app/shared/ReminderNotices';
import { FieldMessage } from '@/components/common/FieldMessage';
import { ListRow } from '@/components/common/ListRow';
import { Screen, screenStyles } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

import { DailyReminderSection } from './DailyReminderSection';
import { LeaveReminderSection } from './LeaveReminderSection';

const FIRST_CONFIRMATION = {
  title: 'Delete all data?',
  message: 'This removes every item, tick, place and setting, and stops all reminders.',
  confirmLabel: 'Continue',
  isDestructive: true,
};

const SECOND_CONFIRMATION = {
  title: 'Are you sure?',
  message: 'There is no backup, so this cannot be undone.',
  confirmLabel: 'Delete all',
  cancelLabel: 'Keep my data',
  isDestructive: true,
  isConfirmFirst: true,
};

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { deleteAllData } = useDataActions();
  const dismissRevocation = useReminders((state) => state.dismissRevocation);
  const { showConfirmation, awaitWrite } = useDialogs();

  async function deleteAfterConfirmations(): Promise<void> {
    if (!(await showConfirmation(FIRST_CONFIRMATION))) return;
    if (!(await showConfirmation(SECOND_CONFIRMATION))) return;
    if (!(await awaitWrite(deleteAllData()))) return;
    dismissRevocation();
    navigation.popToTop();
  }

  return (
    <Screen
      bottomBar={
        <View style={screenStyles.controlRow}>
          <BackButton />
          <Text variant="secondary" color="textSecondary" style={styles.privacyNote}>
            Everything stays on this phone.
          </Text>
        </View>
      }
    >
      <ScrollPage>
        <ScreenTitle title="Settings" />
        <ReminderNotices />
        <DailyReminderSection />
        <LeaveReminderSection navigation={navigation} />
        <Section label="Time slots">
          <ListRow glyph="weather-sunny" title="Afternoon starts at" value="Noon" />
        </Section>
        <Section label="Your data">
          <ListRow
            glyph="trash-can-outline"
            title="Delete all data"
            color="danger"
            onPress={() => void deleteAfterConfirmations()}
          />
          <FieldMessage
            tone="info"
            message="Outing has no account and sends nothing anywhere. Your checklist is not part of your phone’s cloud backup."
          />
        </Section>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ privacyNote: { flex: 1, alignSelf: 'center', marginLeft: 6 } });
