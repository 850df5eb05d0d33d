import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { ColorDot } from '@/components/ColorDot';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheetAction } from '@/components/sheet/useSheetAction';
import { ColorPicker } from '@/features/groups/ColorPicker';
import { findGroupNameError } from '@/features/groups/groupName';
import { type LabeledGroup, useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { pickGroupColor } from '@/lib/groups';
import { normalizeText } from '@/lib/text';
import type { GroupType } from '@/navigation/routes';

interface GroupEditorProps {
  groupType: GroupType;
  /** Omitted to create a group. */
  group?: LabeledGroup;
}

function GroupForm({ groupType, group }: GroupEditorProps) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const otherGroups = useGroups()
    .listGroups(groupType)
    .filter(({ id }) => id !== group?.id);
  const [label, setLabel] = useState(group?.label ?? '');
  const [color, setColor] = useState(group?.color ?? pickGroupColor(otherGroups));
  const [error, setError] = useState<string | null>(null);

  const saveGroup = useSheetAction(() => {
    // An unchanged label keeps the stored name, so a built-in category stays translated.
    const isLabelUnchanged = group !== undefined && normalizeText(label) === group.label;
    const nameError = isLabelUnchanged ? null : findGroupNameError(label, otherGroups);
    setError(nameError && t(`errors.${nameError}`));
    if (nameError) return false;

    const name = isLabelUnchanged ? group.name : normalizeText(label);
    const record = { id: group?.id ?? randomUUID(), name, color };
    const batch =
      groupType === 'categories'
        ? { categories: [{ ...record, builtIn: group?.builtIn ?? false }] }
        : { paymentMethods: [record] };
    return runWrite((actions) => actions.saveRecords(batch));
  });

  return (
    <>
      <TextField
        autoFocus={!group}
        label={t(`groups.${groupType}.name`)}
        placeholder={t(`groups.${groupType}.placeholder`)}
        leading={<ColorDot color={color} size={12} />}
        value={label}
        error={error}
        onChangeText={setLabel}
      />
      <ColorPicker value={color} onChange={setColor} />
      <Button label={t('common.save')} onPress={saveGroup} />
    </>
  );
}

export function GroupEditorSheet({
  onClose,
  ...props
}: GroupEditorProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`groups.${props.groupType}.${props.group ? 'edit' : 'create'}`)}
      onClose={onClose}
    >
      <GroupForm {...props} />
    </Sheet>
  );
}
