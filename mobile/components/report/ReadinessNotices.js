import { useNavigation } from '@react-navigation/native';
import { sealOf, validSignatures } from '@toeboard/core/inspections/seal.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { ROUTES } from '../../constants/routes.js';
import { Notice } from '../ui/Notice.js';

const UNFINISHED = {
  code: 'not_completed',
  title: 'Not finished yet',
  message: 'You can preview the report now, and send it once it is finished and signed.',
  remedy: { title: 'Finish', route: ROUTES.finish },
};
const UNSIGNED = {
  code: 'signature_required',
  title: 'Not signed yet',
  message: 'A report is sent once the inspector has signed it as it now stands.',
  remedy: { title: 'Sign now', route: ROUTES.signatures },
};
const CONTACT_UNSIGNED = {
  title: 'The site contact has not signed',
  message: 'You can still submit. The report will say "Not signed".',
};

function gapIn(content) {
  if (!isFinished(content.inspection)) return UNFINISHED;
  const { inspector, contact } = validSignatures(content.signatures, sealOf(content));
  if (!inspector) return UNSIGNED;
  return contact ? null : CONTACT_UNSIGNED;
}

/** A refusal for a gap takes that gap's place, and goes when the gap does. */
function noticesOf(content, refusal) {
  const gap = gapIn(content);
  if (!refusal) return [gap];

  const refused = { tone: 'danger', title: refusal.message };
  if (refusal.code === gap?.code) return [{ ...gap, ...refused }];
  if ([UNFINISHED.code, UNSIGNED.code].includes(refusal.code)) return [gap];
  return [refused, gap];
}

/** What the report still lacks, and why the last send was refused, each with the way to mend it. */
export function ReadinessNotices({ content, refusal }) {
  const navigation = useNavigation();
  const leadTo = ({ title, route }) => ({
    title,
    onPress: () => navigation.navigate(route, { inspectionId: content.inspection.id }),
  });
  return noticesOf(content, refusal)
    .filter(Boolean)
    .map(({ tone, title, message, remedy }) => (
      <Notice
        key={title}
        tone={tone}
        title={title}
        message={message}
        action={remedy && leadTo(remedy)}
      />
    ));
}
