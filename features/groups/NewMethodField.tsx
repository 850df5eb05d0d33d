import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { PillButton } from '@/components/button/PillButton';
import { TextField } from '@/components/form/TextField';
import { LinkRow } from '@/components/list/LinkRow';
import { useSheetAction } from '@/components/sheet/useSheetAction';
import { findGroupNameError } from '@/features/groups/groupName';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { pickGroupColor } from '@/lib/groups';
import { normalizeText } from '@/lib/text';

/** A row inside a sheet that turns into a name field and creates a payment method. */
export function NewMethodField({ onCreate }: { onCreate: (methodId: string) => void }) {
  const { t } = useTranslation();
  const paymentMethods = useGroups().listGroups('paymentMethods');
  const runWrite = useWrite();
  const field = useDisclosure();
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);

  const createMethod = useSheetAction(async () => {
    const nameError = findGroupNameError(name, paymentMethods);
    setError(nameError && t(`errors.${nameError}`));
    if (nameError) return false;

    const method = {
      id: randomUUID(),
      name: normalizeText(name),
      color: pickGroupColor(paymentMethods),
    };
    const isSaved = await runWrite((actions) =>
      actions.saveRecords({ paymentMethods: [method] })
    );
    if (isSaved) onCreate(method.id);
    return isSaved;
  });

  if (!field.isOpen) {
    return (
      <LinkRow
        icon={Plus}
        tint="accentText"
        label={t('groups.paymentMethods.create')}
        onPress={field.open}
      />
    );
  }
  return (
    <TextField
      autoFocus
      label={t('groups.paymentMethods.name')}
      placeholder={t('groups.paymentMethods.placeholder')}
      value={name}
      error={error}
      onChangeText={setName}
      onSubmitEditing={() => createMethod()}
      trailing={
        <PillButton tone="tinted" label={t('common.add')} onPress={createMethod} />
      }
    />
  );
}
