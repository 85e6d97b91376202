import { Children, Fragment } from 'react';
import { space } from '../theme';
import { Card, Divider } from './kit';

/** A card of rows with a line between each. */
export function RowGroup({ children }) {
  return (
    <Card style={{ gap: space.sm, paddingVertical: space.sm }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
