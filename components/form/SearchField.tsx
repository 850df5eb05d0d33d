import { View } from '@tamagui/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/button/IconButton';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/hooks/useTranslation';
import { GUTTER } from '@/theme/metrics';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      color="muted"
      label={t('common.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <View paddingHorizontal={GUTTER}>
      <TextField
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        leading={<Icon icon={Search} size={18} />}
        trailing={query !== '' && clearButton}
      />
    </View>
  );
}
