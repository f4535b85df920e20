import { useState } from 'react';

import { ChoiceList, ListRow, Sheet, Text, type IconName } from '@/components/ui';

interface SettingChoiceProps<Value> {
  icon: IconName;
  label: string;
  explanation?: string;
  values: readonly Value[];
  chosen: Value;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

/** A row that shows a setting, and opens a sheet to change it. */
export function SettingChoice<Value>({
  icon,
  label,
  explanation,
  values,
  chosen,
  nameOf,
  onChoose,
}: SettingChoiceProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} label={label} value={nameOf(chosen)} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        {explanation !== undefined && <Text tone="textSecondary">{explanation}</Text>}
        <ChoiceList
          label={label}
          choices={values.map((value) => ({ value, label: nameOf(value) }))}
          chosen={chosen}
          onChoose={(value) => {
            setOpen(false);
            onChoose(value);
          }}
        />
      </Sheet>
    </>
  );
}
