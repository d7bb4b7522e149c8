import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { useHasLargeText } from './layout/useHasLargeText';

/** A card of rows with a divider between each two. */
export const RowGroup = ({ children, dividerClassName, ...cardProps }) => {
  // With large text a row has no icon to indent past.
  const indentClass = useHasLargeText() ? 'ml-4' : 'ml-indent';
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className={dividerClassName ?? indentClass} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};
