import { brandingRefusal, brandingSchema } from '@toeboard/core/reports/branding.js';
import { standardLetter } from '@toeboard/core/reports/coverLetter.js';
import { useState } from 'react';
import { CoverPreview } from '../../components/branding/CoverPreview.js';
import { LetterField } from '../../components/branding/LetterField.js';
import { LogoField } from '../../components/branding/LogoField.js';
import { FormFooter } from '../../components/form/FormFooter.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { Screen } from '../../components/ui/Screen.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useSaveBranding } from '../../hooks/useBranding.js';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { useSettingsForm } from '../../hooks/useSettingsForm.js';
import { showToast } from '../../services/toast.js';
import { optionsOf } from '../../utils/optionsOf.js';

const VIEWS = optionsOf({ edit: 'Edit', preview: 'Preview' });
const KEPT = 'Yours are kept, and return to your reports when you upgrade.';
const TRY_IT = 'You can try them here and see the preview first.';

export function BrandingScreen() {
  const { logoSha256, coverLetterTemplate } = useAccount().company;
  const isFree = useCurrentPlan() === 'free';
  const saveBranding = useSaveBranding();
  const [view, setView] = useState('edit');
  const stored = { logoSha256, coverLetterTemplate: coverLetterTemplate || standardLetter() };

  const { form, save } = useSettingsForm(brandingSchema, stored, async (values) => {
    // Left as it is, the standard letter is not stored, so that it still adapts to each visit.
    const isStandard = values.coverLetterTemplate === standardLetter();
    await saveBranding.mutateAsync(isStandard ? { ...values, coverLetterTemplate: '' } : values);
    showToast('Branding saved');
  });

  async function show(next) {
    if (await form.trigger(undefined, { shouldFocus: true })) setView(next);
  }

  return (
    <Screen
      title="Branding"
      scroll={view === 'edit'}
      below={<SegmentedControl label="View" options={VIEWS} value={view} onChange={show} />}
      footer={
        <FormFooter control={form.control}>
          <Button grow title="Save" loading={form.formState.isSubmitting} onPress={save} />
        </FormFooter>
      }
    >
      {view === 'preview' ? (
        <CoverPreview control={form.control} />
      ) : (
        <>
          {isFree && (
            <Notice
              tone="primary"
              icon="lock-closed"
              title={brandingRefusal().message}
              message={logoSha256 || coverLetterTemplate ? KEPT : TRY_IT}
            />
          )}
          <LogoField control={form.control} />
          <LetterField form={form} />
        </>
      )}
    </Screen>
  );
}
