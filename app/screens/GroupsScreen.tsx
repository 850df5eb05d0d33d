import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { GroupManager } from '@/features/groups/GroupManager';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';

export function GroupsScreen({ route }: RootScreenProps<'Groups'>) {
  const { t } = useTranslation();
  const { groupType } = route.params;
  return (
    <Screen>
      <StackHeader title={t(`groups.${groupType}.title`)} />
      <GroupManager groupType={groupType} />
    </Screen>
  );
}
