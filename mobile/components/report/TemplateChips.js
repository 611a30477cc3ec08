import {
  isTemplateInPlan,
  REPORT_TEMPLATES,
  templateRefusal,
} from '@toeboard/core/reports/templates.js';
import { useController } from 'react-hook-form';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { showErrorToast } from '../../services/toast.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

export function TemplateChips({ control, wrap }) {
  const plan = useCurrentPlan();
  const { field } = useController({ control, name: 'template' });

  function choose(template) {
    if (isTemplateInPlan(template, plan)) field.onChange(template);
    else showErrorToast(templateRefusal(template));
  }

  return (
    <ChipRow wrap={wrap} role="radiogroup" aria-label="Template">
      {Object.entries(REPORT_TEMPLATES).map(([template, { label }]) => (
        <Chip
          key={template}
          role="radio"
          label={label}
          icon={!isTemplateInPlan(template, plan) && 'lock-closed'}
          selected={template === field.value}
          onPress={() => choose(template)}
        />
      ))}
    </ChipRow>
  );
}
