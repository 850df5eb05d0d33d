import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/list/Separator';

/** A card with a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card paddingVertical={0}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
