import { RowGroup } from '../RowGroup';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/**
 * Closes with the value of the chosen option. `footer` renders under the list.
 * @param {{value, label: string, icon?, leading?}[]} options
 */
export const OptionSheet = ({ title, options, value, footer, onClose }) => (
  <Sheet title={title} onDismiss={onClose}>
    <RowGroup role="radiogroup" aria-label={title} dividerClassName="ml-4">
      {options.map(({ value: optionValue, ...rowProps }) => (
        <OptionRow
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => onClose(optionValue)}
          {...rowProps}
        />
      ))}
    </RowGroup>
    {footer}
  </Sheet>
);
