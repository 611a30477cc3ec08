import {
  isTemplateInPlan,
  REPORT_TEMPLATES,
  templateRefusal,
} from '@toeboard/core/reports/templates.js';
import { useController } from 'react-hook-form';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { showPaywall } from '../../services/paywall.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';

export function TemplateChips({ control, wrap }) {
  const plan = useCurrentPlan();
  const { field } = useController({ control, name: 'template' });

  async function choose(template) {
    if (isTemplateInPlan(template, plan) || (await showPaywall(templateRefusal(template)))) {
      field.onChange(template);
    }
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
