import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeVisit, previousInspectionAmong } from '../inspections/previousVisit.js';
import { coverLetterSchema, standardLetter } from '../reports/coverLetter.js';
import { reportFileName } from '../reports/formats.js';
import { reportHtml } from '../reports/html/report.js';
import { buildReport, imagesOf } from '../reports/model.js';
import { aChecklist, anInspection, contentOf } from './support/records.js';
import { aSignedInspection } from './support/signedInspection.js';

const checklist = aChecklist([2, 2, 1, 1]);
checklist.items[1].section = 'Electrical';

function contentWith(options) {
  const content = contentOf(aSignedInspection(checklist, options).records);
  content.inspection.inspectorName = 'Sample Inspector';
  return content;
}

const reportOf = (options, { company, ...source } = {}) =>
  buildReport({
    content: contentWith(options),
    checklist,
    company: { name: 'Sample Safety', timeZone: 'America/Los_Angeles', ...company },
    plan: 'full',
    ...source,
  });

const factOf = (report, wanted) => report.facts.find(({ label }) => label === wanted).value;

describe('a report', () => {
  it('lists findings worst first, scores each section and shows its working', () => {
    const report = reportOf({ findings: [{ severity: 2 }, { severity: 4 }] });
    assert.deepEqual(
      report.findings.map(({ title }) => title),
      ['1. Electrical', '2. Fall protection'],
    );
    assert.deepEqual(
      report.sectionScores.map(({ label, value }) => `${label} ${value}`),
      ['Electrical 0.0', 'Fall protection 40.0'],
    );
    assert.match(report.scoring.at(-1), /100 × 2 ÷ \(2 \+ 9\) = 18\.2/);
  });

  it('takes no unanswered item as compliant, and claims no score it does not have', () => {
    const report = reportOf({}, { content: { ...contentWith(), responses: [] } });
    assert.deepEqual(
      report.figures.map(({ value }) => value),
      ['—', '0', '0', '0/4'],
    );
    assert.equal(report.checklist[0].items[0].result.label, 'Not checked');
    assert.equal(report.letter[2], 'We recorded no findings on this visit.');
  });

  it('says how the position was found, or that it was not', () => {
    const locationOf = (fields) => factOf(reportOf(fields), 'Location');
    assert.equal(locationOf({}), 'Location not captured');
    assert.equal(locationOf({ lat: 0, lng: 0, locationAccuracy: 6 }), '0.00000, 0.00000 (±6 m)');
    assert.equal(
      locationOf({ lat: 41.2, lng: -95.93, locationSource: 'manual' }),
      '41.20000, -95.93000 (Entered manually)',
    );
  });

  it("gives times in the company's zone, and a due date as it was picked", () => {
    const findings = [{ action: { dueDate: '2024-01-09' } }];
    const [west, east] = ['America/Los_Angeles', 'Pacific/Auckland'].map((timeZone) =>
      reportOf({ findings }, { company: { timeZone } }),
    );
    assert.deepEqual([west.longDate, east.longDate], ['January 8, 2024', 'January 9, 2024']);
    assert.equal(factOf(west, 'Time'), '7:00 AM to 8:12 AM PST');
    assert.deepEqual(
      [west, east].map((report) => report.findings[0].action.due),
      ['Jan 9', 'Jan 9'],
    );
  });

  it('leaves out a signature given for other content, and is then a draft', () => {
    const content = contentWith({ findings: [{ action: {} }] });
    content.actions[0].title = 'Actions are outside the seal';
    assert.equal(reportOf({}, { content }).isDraft, false);

    content.observations[0].notes = 'Changed after signing';
    const { isDraft, inspector } = reportOf({}, { content });
    assert.deepEqual([isDraft, inspector.svgPath], [true, '']);
  });

  it('needs no photos for the Summary template', () => {
    const imagesFor = (template) =>
      imagesOf(reportOf({ findings: [{ photos: [{}] }] }, { template }));
    assert.deepEqual(imagesFor('findings'), ['mark', 'a'.repeat(64)]);
    assert.deepEqual(imagesFor('summary'), ['mark']);
  });

  it('turns no typed text into markup', () => {
    const text = '"></style><script>';
    const finding = {
      notes: text,
      contributingFactors: [text],
      photos: [{ caption: text }],
      action: { title: text },
    };
    const company = { name: text, coverLetterTemplate: text };
    const report = reportOf(
      { siteName: text, contactName: text, findings: [finding] },
      { company },
    );
    assert.doesNotMatch(
      reportHtml(report, (image) => image),
      /<script/,
    );
  });

  it('has a file name that is safe anywhere', () => {
    const nameOf = (siteName) => reportFileName({ siteName, date: '2027-01-07' }, 'pdf');
    assert.equal(nameOf('../Côte "B"'), 'Cote-B-inspection-2027-01-07.pdf');
    assert.equal(nameOf('工地'), 'inspection-2027-01-07.pdf');
  });
});

describe('a cover letter', () => {
  it('fills every placeholder once, and never from what a value holds', () => {
    const coverLetterTemplate =
      '{company}, {client}, {site}\n\n{contact}, {inspector}, {date}, {score}';
    assert.deepEqual(
      reportOf({ siteName: '{score} $&' }, { company: { coverLetterTemplate } }).letter,
      [
        'Sample Safety, Sample Builders, {score} $&',
        'Sample Contact, Sample Inspector, January 8, 2024, 100.0',
      ],
    );
  });

  it('is refused with an unknown placeholder, which is named', () => {
    assert.equal(coverLetterSchema.parse(standardLetter()), standardLetter());
    for (const unknown of ['{name}', '{Site}', '{constructor}']) {
      const [issue] = coverLetterSchema.safeParse(`Dear ${unknown},`).error.issues;
      assert.ok(issue.message.startsWith(`${unknown} is not a placeholder`));
    }
  });
});

describe('the previous visit', () => {
  it('is the last finished inspection before, of the same site and group', () => {
    const today = anInspection();
    const onDay = (day, fields) =>
      anInspection({
        groupId: today.groupId,
        status: 'submitted',
        startedAt: `2024-01-0${day}T12:00:00.000Z`,
        ...fields,
      });
    const expected = onDay(2, { siteName: 'riverside  TOWER', status: 'completed' });
    const others = [
      onDay(1),
      onDay(3, { status: 'in_progress' }),
      onDay(4, { client: 'Another client' }),
      onDay(5, { groupId: 'another' }),
      onDay(9),
    ];

    assert.equal(previousInspectionAmong([today, expected, ...others], today), expected);
    assert.equal(previousInspectionAmong(others, others[0]), null);
  });

  it('makes a repeat of the same standard, even from another version of the checklist', () => {
    const older = aChecklist([2, 2]);
    const before = contentOf(aSignedInspection(older, { findings: [{ severity: 1 }] }).records);
    const previousVisit = describeVisit(before, older.items);
    const report = reportOf({ findings: [{}, {}] }, { previousVisit });

    assert.deepEqual(
      report.findings.map(({ isRepeat }) => isRepeat),
      [true, false],
    );
    assert.deepEqual(report.figures[0], { value: '20.0', label: 'Score, down 30.0' });
  });
});
