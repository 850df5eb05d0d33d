import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/list/CardList';
import { LinkRow } from '@/components/list/LinkRow';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import licenses from '@/data/licenses.json';
import { useTranslation } from '@/hooks/useTranslation';

export function LicenseList() {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<(typeof licenses)[number] | null>(null);
  return (
    <>
      <CardList
        items={licenses}
        getKey={({ name }) => name}
        renderRow={(item) => (
          <LinkRow
            label={item.name}
            value={item.license}
            onPress={() => setSelected(item)}
          />
        )}
        header={
          <Text variant="caption" style={styles.hint}>
            {t('settings.licensesHint')}
          </Text>
        }
      />
      {selected && (
        <Sheet
          title={selected.name}
          description={selected.license}
          onClose={() => setSelected(null)}
        >
          <Text variant="caption">{selected.text}</Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 4, paddingBottom: 12 } });
