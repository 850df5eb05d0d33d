import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/button/Button';
import { IconButton } from '@/components/button/IconButton';
import { ColorDot } from '@/components/ColorDot';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { DeleteGroupSheet } from '@/features/groups/DeleteGroupSheet';
import { GroupEditorSheet } from '@/features/groups/GroupEditorSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type LabeledGroup, useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import type { GroupType } from '@/navigation/routes';

function GroupRow(props: { groupType: GroupType; group: LabeledGroup }) {
  const { t } = useTranslation();
  const { label, color, builtIn } = props.group;
  const editorSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  return (
    <XStack alignItems="center" gap={4} marginRight={builtIn ? 0 : -10}>
      <View flex={1}>
        <LinkRow
          leading={<ColorDot color={color} size={14} />}
          label={label}
          value={builtIn ? t('groups.builtIn') : undefined}
          onPress={editorSheet.open}
        />
      </View>
      {!builtIn && (
        <IconButton
          icon={Trash}
          color="danger"
          label={t('groups.delete', { name: label })}
          onPress={deleteSheet.open}
        />
      )}
      {editorSheet.isOpen && <GroupEditorSheet {...props} onClose={editorSheet.close} />}
      {deleteSheet.isOpen && <DeleteGroupSheet {...props} onClose={deleteSheet.close} />}
    </XStack>
  );
}

export function GroupManager({ groupType }: { groupType: GroupType }) {
  const { t } = useTranslation();
  const groups = useGroups().listGroups(groupType);
  const createSheet = useDisclosure();
  const createButton = (
    <Button label={t(`groups.${groupType}.create`)} onPress={createSheet.open} />
  );

  return (
    <ScreenScrollView>
      {/* The built-in categories always exist, so only payment methods can be empty. */}
      {groups.length === 0 ? (
        <EmptyState
          icon={CreditCard}
          title={t('groups.paymentMethods.emptyTitle')}
          message={t('groups.paymentMethods.emptyMessage')}
        >
          {createButton}
        </EmptyState>
      ) : (
        <>
          <RowGroup>
            {groups.map((group) => (
              <GroupRow key={group.id} groupType={groupType} group={group} />
            ))}
          </RowGroup>
          {createButton}
        </>
      )}
      {createSheet.isOpen && (
        <GroupEditorSheet groupType={groupType} onClose={createSheet.close} />
      )}
    </ScreenScrollView>
  );
}
