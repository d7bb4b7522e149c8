import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export const RowGroup = ({
  children,
  dividerClassName = 'ml-indent',
  ...cardProps
}) => (
  <Card {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider className={dividerClassName} />}
        {row}
      </Fragment>
    ))}
  </Card>
);
