import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button/Button';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { Text } from '@/components/Text';
import { useBackUp } from '@/features/backup/useBackUp';
import { useReplaceHousehold } from '@/features/backup/useReplaceHousehold';
import { useTranslation } from '@/hooks/useTranslation';
import { createEmptyHousehold } from '@/lib/household';
import { toNameKey } from '@/lib/text';

function DeleteAllForm() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const replaceHousehold = useReplaceHousehold();
  const word = t('settings.deleteAllWord');
  const instruction = t('settings.deleteAllInstruction', { word });

  return (
    <>
      <Text variant="bodyStrong" aria-hidden style={styles.instruction}>
        {instruction}
      </Text>
      <TextField
        label={instruction}
        autoCapitalize="characters"
        value={text}
        onChangeText={setText}
      />
      <SheetButton
        tone="danger"
        label={t('settings.deleteAll')}
        disabled={toNameKey(text) !== toNameKey(word)}
        action={() => replaceHousehold(createEmptyHousehold(), t('settings.deletedAll'))}
      />
    </>
  );
}

export function DeleteAllSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const backUp = useBackUp();
  return (
    <Sheet
      title={t('settings.deleteAllTitle')}
      description={t('settings.deleteAllMessage')}
      onClose={onClose}
    >
      <Button tone="tinted" label={t('settings.backUpFirst')} onPress={backUp} />
      <DeleteAllForm />
    </Sheet>
  );
}

const styles = StyleSheet.create({ instruction: { marginTop: 6 } });
