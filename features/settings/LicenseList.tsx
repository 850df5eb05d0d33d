import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '@/components/layout/ScreenList';
import { LinkRow } from '@/components/list/LinkRow';
import { ListCell } from '@/components/list/ListCell';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import licenses from '@/data/licenses.json';

export function LicenseList() {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<(typeof licenses)[number] | null>(null);
  return (
    <>
      <ScreenList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === licenses.length - 1}>
            <LinkRow
              label={item.name}
              value={item.license}
              onPress={() => setSelected(item)}
            />
          </ListCell>
        )}
        ListHeaderComponent={
          <Text variant="caption" paddingHorizontal={4} paddingBottom={12}>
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
