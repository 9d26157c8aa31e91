import { useState } from 'react';
import type { IconName } from './Icon';
import { Options, type OptionsProps } from './Options';
import { Row } from './Row';
import { Sheet } from './Sheet';

type PickerRowProps<Value> = OptionsProps<Value> & { icon?: IconName };

/** A row that shows a choice, and opens a sheet to change it. */
export function PickerRow<Value>({ icon, title, options, value, onChange }: PickerRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(choice: Value) {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Row icon={icon} title={title} subtitle={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Options title={title} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
