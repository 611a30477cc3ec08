import {
  isTemplateInPlan,
  REPORT_TEMPLATES,
  templateRefusal,
} from '@toeboard/core/reports/templates.js';
import { useController } from 'react-hook-form';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { showPaywall } from '../../services/paywall.js';
import { RadioChips } from '../ui/RadioChips.js';

export function TemplateChips({ control, wrap }) {
  const plan = useCurrentPlan();
  const { field } = useController({ control, name: 'template' });
  const options = Object.entries(REPORT_TEMPLATES).map(([template, { label }]) => ({
    value: template,
    label,
    icon: !isTemplateInPlan(template, plan) && 'lock-closed',
  }));

  async function choose(template) {
    if (isTemplateInPlan(template, plan) || (await showPaywall(templateRefusal(template)))) {
      field.onChange(template);
    }
  }

  return (
    <RadioChips
      wrap={wrap}
      label="Template"
      options={options}
      value={field.value}
      onChange={choose}
    />
  );
}
