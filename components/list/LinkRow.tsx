import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { Row, type RowProps } from '@/components/list/Row';
import { Text } from '@/components/Text';
import { joinLabels } from '@/lib/text';

interface LinkRowProps extends Omit<RowProps, 'children' | 'accessory'> {
  value?: string;
  onPress: () => void;
}

/** A row that opens something. With `tint` it is an action and has no chevron. */
export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps) {
  const { label, description, tint } = rowProps;
  return (
    <Touchable label={joinLabels(label, value, description)} onPress={onPress}>
      <Row {...rowProps} accessory={!tint && <Icon icon={ChevronRight} size={18} />}>
        {value !== undefined && (
          <Text color="muted" flexShrink={1}>
            {value}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
