import { SCOPE_LABELS } from '@toeboard/core/analytics/filter.js';
import { mapValues } from 'es-toolkit';
import { useScopeOptions } from '../../hooks/useAnalytics.js';
import { PickerField } from '../form/PickerField.js';

/** A filter's values as these fields hold them. */
export const scopeValuesOf = (filter = {}) =>
  mapValues(SCOPE_LABELS, (_, name) => filter[name] ?? null);

/** A field for every filter but the dates. `prefix` leads to their place in the form's values. */
export function ScopeFields({ control, prefix = '' }) {
  const options = useScopeOptions();
  return Object.entries(SCOPE_LABELS).map(([name, label]) => (
    <PickerField
      key={name}
      control={control}
      name={prefix + name}
      label={label}
      placeholder={`Any ${label.toLowerCase()}`}
      options={options[name]}
    />
  ));
}
