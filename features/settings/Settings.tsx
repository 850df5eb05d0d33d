import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import Constants from 'expo-constants';
import Archive from 'lucide-react-native/icons/archive';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { LinkRow } from '@/components/list/LinkRow';
import { Row } from '@/components/list/Row';
import { RowGroup } from '@/components/list/RowGroup';
import { Text } from '@/components/Text';
import { useLastBackupText } from '@/features/backup/useBackUp';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { ReminderTimeRow } from '@/features/reminders/ReminderTimeRow';
import {
  useAreRemindersBlocked,
  useScheduledReminderCount,
} from '@/features/reminders/useReminderStatus';
import { AppearanceSettings } from '@/features/settings/AppearanceSettings';
import { DeleteAllSheet } from '@/features/settings/DeleteAllSheet';
import { MoneySettings } from '@/features/settings/MoneySettings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View gap={6} paddingTop={2}>
      <Text
        variant="captionStrong"
        color="muted"
        role="heading"
        aria-level={2}
        style={styles.sectionTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

function ReminderRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ReminderTimeRow />
      <LinkRow
        icon={BellRing}
        label={t('settings.scheduledReminders')}
        value={String(useScheduledReminderCount())}
        onPress={() => navigation.navigate('Reminders')}
      />
    </RowGroup>
  );
}

function DataRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  const deleteSheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <LinkRow
          icon={Archive}
          label={t('backup.title')}
          description={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <LinkRow
          icon={Trash}
          tint="danger"
          label={t('settings.deleteAll')}
          onPress={deleteSheet.open}
        />
      </RowGroup>
      {deleteSheet.isOpen && <DeleteAllSheet onClose={deleteSheet.close} />}
    </>
  );
}

function AboutRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row icon={Info} label={t('settings.version')}>
        <Text color="muted">{Constants.expoConfig?.version}</Text>
      </Row>
      <LinkRow
        icon={ScrollText}
        label={t('settings.licenses')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </RowGroup>
  );
}

export function Settings() {
  const { t } = useTranslation();
  const areRemindersBlocked = useAreRemindersBlocked();
  return (
    <ScreenScrollView>
      {areRemindersBlocked && <PermissionBanner />}
      <Section title={t('settings.appearance')}>
        <AppearanceSettings />
      </Section>
      <Section title={t('reminders.title')}>
        <ReminderRows />
      </Section>
      <Section title={t('settings.money')}>
        <MoneySettings />
      </Section>
      <Section title={t('settings.data')}>
        <DataRows />
      </Section>
      <Section title={t('settings.about')}>
        <AboutRows />
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingLeft: 4 } });
