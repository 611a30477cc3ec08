import { useDisclosure } from '../../hooks/useDisclosure.js';
import { Chip } from '../ui/Chip.js';
import { ChoiceSheet } from './ChoiceSheet.js';

/** A filter that shows its choice. `anyLabel` adds a first choice, which sets it to null. */
export function ChipMenu({ label, options, value = null, onChange, anyLabel }) {
  const menu = useDisclosure();
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        endIcon="chevron-down"
        selected={value !== null}
        onPress={menu.open}
      />
      <ChoiceSheet
        visible={menu.visible}
        title={label}
        options={anyLabel ? [{ value: null, label: anyLabel }, ...options] : options}
        value={value}
        onChange={onChange}
        onClose={menu.close}
      />
    </>
  );
}
