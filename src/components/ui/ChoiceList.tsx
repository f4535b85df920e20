import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface ChoiceListProps<Value> {
  label: string;
  choices: { value: Value; label: string; detail?: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function ChoiceList<Value>({ label, choices, chosen, onChoose }: ChoiceListProps<Value>) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {choices.map(({ value, ...words }) => (
        <ListRow
          key={String(value)}
          {...words}
          role="radio"
          aria-checked={value === chosen}
          accessory={value === chosen ? <Icon name="checkmark-circle" tone="accentText" /> : null}
          onPress={() => onChoose(value)}
        />
      ))}
    </ListGroup>
  );
}
