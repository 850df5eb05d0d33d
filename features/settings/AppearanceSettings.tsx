import { View } from '@tamagui/core';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SwitchRow } from '@/components/form/SwitchRow';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateSettings } from '@/hooks/useWrite';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/lib/model';
import { useSetting } from '@/store/householdContext';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

function LanguageRow() {
  const { t } = useTranslation();
  const language = useSetting('language');
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();
  return (
    <>
      <LinkRow
        icon={Languages}
        label={t('settings.language')}
        value={t(`settings.languages.${language}`)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={language}
          onSelect={(value) => updateSettings({ language: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function AppearanceSettings() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const themeSegments = THEME_SETTINGS.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <RowGroup>
      <View paddingVertical={12} marginHorizontal={-4}>
        <SegmentedControl
          label={t('settings.theme')}
          segments={themeSegments}
          value={useSetting('theme')}
          onChange={(theme) => updateSettings({ theme })}
        />
      </View>
      <LanguageRow />
      <SwitchRow
        icon={Vibrate}
        label={t('settings.haptics')}
        isOn={useSetting('hapticsOn')}
        onChange={(hapticsOn) => updateSettings({ hapticsOn })}
      />
    </RowGroup>
  );
}
