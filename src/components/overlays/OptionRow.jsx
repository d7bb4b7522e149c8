import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export const OptionRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    accessory={isSelected && <Icon icon={faCheck} tone="primary" />}
    hasChevron={false}
    {...rowProps}
  />
);
