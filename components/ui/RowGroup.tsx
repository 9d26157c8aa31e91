import { Children, Fragment, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

type RowGroupProps = { title?: string; children: ReactNode };

export function RowGroup({ title, children }: RowGroupProps) {
  return (
    <Card>
      {title !== undefined && (
        <Text role="heading" variant="label" ink="gold">
          {title}
        </Text>
      )}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
