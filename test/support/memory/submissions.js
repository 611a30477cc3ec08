import { randomUUID } from 'node:crypto';
import { isLateWork, planForWork } from '@toeboard/core/plans/grace.js';
import { checkLimit, SEND_COUNTERS } from '@toeboard/core/plans/limits.js';
import { parseInput } from '@toeboard/core/problems.js';
import { reportFileName } from '@toeboard/core/reports/formats.js';
import { buildReport } from '@toeboard/core/reports/model.js';
import {
  checkPhotosUploaded,
  checkReplay,
  checkSubmission,
  recipientsOf,
  submitsInspection,
} from '@toeboard/core/submissions/rules.js';
import { previewSchema, submissionSchema } from '@toeboard/core/submissions/schemas.js';

/** Sending by the real rules, with an empty file and mail that has always arrived. */
export function submissionRoutes(store) {
  const submissions = new Map();
  const previews = new Set();

  async function submit(user, content, { queuedAt, ...request }) {
    const { inspection } = content;
    const { company } = store;
    const checklist = store.checklists.find(({ id }) => id === inspection.checklistId);
    const plan = planForWork(store.arrival, queuedAt);
    checkSubmission(content, request, plan);
    checkPhotosUploaded(content, checklist.items);
    if (!isLateWork(store.arrival, queuedAt))
      store.spend(SEND_COUNTERS[request.kind], [request.id]);

    const recipients = recipientsOf(request, inspection);
    const submission = {
      ...request,
      recipients,
      deliveries: recipients.map((email) => ({
        id: randomUUID(),
        email,
        state: 'sent',
        reason: '',
      })),
      fileName: reportFileName(buildReport({ content, checklist, company, plan }), request.format),
      senderId: user.id,
      senderName: user.name,
      sentAt: store.now().toISOString(),
    };
    const stored = store.media.save().then((fileKey) => ({ ...submission, fileKey }));
    submissions.set(request.id, stored);
    if (submitsInspection(request, inspection)) {
      store.write(inspection.id, [
        { type: 'inspection', id: inspection.id, submittedAt: submission.sentAt },
      ]);
    }
    return stored;
  }

  return {
    'POST /inspections/{id}/submit': async ({ user, params, body }) => {
      const request = { ...parseInput(submissionSchema, body), inspectionId: params.id };
      const content = store.content(user, params.id);
      const submission = await (submissions.get(request.id) ?? submit(user, content, request));
      checkReplay(submission, request);
      return submission;
    },

    'GET /inspections/{id}/submissions': async ({ user, params }) => {
      const { id } = store.content(user, params.id).inspection;
      const all = await Promise.all(submissions.values());
      return { submissions: all.filter(({ inspectionId }) => inspectionId === id).reverse() };
    },

    'POST /inspections/{id}/previews': ({ user, params, body }) => {
      const key = `${params.id} ${parseInput(previewSchema, body).id}`;
      const { type, id, previewCount } = store.content(user, params.id).inspection;
      if (previews.has(key)) return { previewCount };

      checkLimit(store.arrival, { counter: 'previews', used: previewCount, ids: [body.id] });
      previews.add(key);
      store.write(id, [{ type, id, previewCount: previewCount + 1 }]);
      return { previewCount: previewCount + 1 };
    },
  };
}
