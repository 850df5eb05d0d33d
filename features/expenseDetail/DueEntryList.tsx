import { XStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/button/Touchable';
import { MoneyText } from '@/components/expense/MoneyText';
import { Icon } from '@/components/Icon';
import { LinkRow } from '@/components/list/LinkRow';
import { Row } from '@/components/list/Row';
import { RowGroup } from '@/components/list/RowGroup';
import type { DueEntry } from '@/features/expenseDetail/dueEntries';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { formatMoneyWithKrw } from '@/lib/money';
import { joinLabels } from '@/lib/text';
import { useSetting } from '@/store/householdContext';

const PAGE_SIZE = 12;

function DueEntryRow({ entry, onPress }: { entry: DueEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const usdKrwRate = useSetting('usdKrwRate');
  const { payment, priceChange, isOverridden } = entry;
  const dateText = useDateFormat().formatDate(entry.date, 'fullDate');

  const badges: string[] = [];
  if (priceChange) badges.push(t(`detail.${priceChange}`));
  if (isOverridden) badges.push(t(payment ? 'detail.ownAmount' : 'detail.skipped'));
  const amountText = payment && formatMoneyWithKrw(payment, usdKrwRate);

  return (
    <Touchable label={joinLabels(dateText, ...badges, amountText)} onPress={onPress}>
      <Row label={dateText} accessory={<Icon icon={ChevronRight} size={16} />}>
        <XStack flexGrow={1} flexShrink={1} flexWrap="wrap" gap={4}>
          {badges.map((badge) => (
            <Badge key={badge} label={badge} />
          ))}
        </XStack>
        {payment && <MoneyText money={payment} />}
      </Row>
    </Touchable>
  );
}

interface DueEntryListProps {
  entries: DueEntry[];
  initialCount: number;
  onSelect: (entry: DueEntry) => void;
}

export function DueEntryList({ entries, initialCount, onSelect }: DueEntryListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <RowGroup>
      {entries.slice(0, visibleCount).map((entry) => (
        <DueEntryRow key={entry.date} entry={entry} onPress={() => onSelect(entry)} />
      ))}
      {entries.length > visibleCount && (
        <LinkRow
          tint="accentText"
          label={t('detail.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
