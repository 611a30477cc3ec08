import {
  addComment,
  addPhoto,
  changeAction,
  closeAction,
  correctOnSite,
  createAction,
  followFinding,
  reopenAction,
  sendBack,
  startAction,
  verifyFix,
} from '@toeboard/core/actions/edits.js';
import { useAccount } from './useAccount.js';
import { useClock } from './useClock.js';
import { useRecords } from './useRecords.js';
import { useServices } from './useServices.js';

/** What the user can do to actions, online or off. Each resolves to whether it was saved. */
export function useActionEdits() {
  const { user, people, company } = useAccount();
  const { newId } = useServices();
  const { save } = useRecords();
  const clock = useClock();

  const saving =
    (edit) =>
    async (...inputs) => {
      const editor = { user, people, now: clock.now(), timeZone: company.timeZone, newId };
      const records = edit(...inputs, editor);
      return records.length === 0 || save(records);
    };

  return {
    raise: saving((finding, editor) => createAction(finding, {}, editor)),
    correctOnSite: saving((finding, editor) => correctOnSite(finding, {}, editor)),
    change: saving((actions, details, editor) =>
      actions.flatMap((action) => changeAction(action, details, editor)),
    ),
    follow: saving(followFinding),
    start: saving(startAction),
    comment: saving(addComment),
    addPhoto: saving(addPhoto),
    close: saving(closeAction),
    verify: saving(verifyFix),
    sendBack: saving(sendBack),
    reopen: saving(reopenAction),
  };
}
