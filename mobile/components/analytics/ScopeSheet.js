import { scopeSchema } from '@toeboard/core/analytics/filter.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { ScopeFields, scopeValuesOf } from './ScopeFields.js';

export function ScopeSheet({ filter, onChange, onClose }) {
  const form = useZodForm(scopeSchema, scopeValuesOf(filter));

  function apply(scope) {
    onClose();
    onChange(scopeValuesOf(scope));
  }

  return (
    <Sheet
      visible
      title="Filters"
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button grow variant="secondary" title="Clear all" onPress={() => apply({})} />
          <Button grow title="Apply" onPress={form.submit(apply)} />
        </Row>
      }
    >
      <ScopeFields control={form.control} />
    </Sheet>
  );
}
