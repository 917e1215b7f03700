import { useState } from 'react';

import { Chips, SelectField, Sheet } from '../ui';

/** A choice among days, too many to show in the form itself. */
export default function ChoiceField({ label, detail, text, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen) {
    onChange(chosen);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField {...{ label, text }} icon="calendar-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} detail={detail} onClose={() => setIsOpen(false)}>
          <Chips {...{ label, options, value }} hideLabel onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
