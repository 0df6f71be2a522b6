import {Children, Fragment} from 'react';

import Card from './Card';
import Divider from './Divider';

/** A card with a divider between its children. */
const ListCard = ({children}) => (
  <Card isFlush>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default ListCard;
