import { ReportReasonSchema } from '@/api/schemas.gen';
import { getTooLongError, getTooShortHint, MAX_NOTE_LENGTH } from '@/data/feedback';
import { buildReportBody, MAX_DETAILS_LENGTH, parseReportParams } from '@/data/report';

const PARAMS = { dogId: 'rex', dogName: 'Rex', subject: 'profile' };

test.each(ReportReasonSchema.enum)('the reason %s alone is a long enough body', (reason) => {
  expect(getTooShortHint(buildReportBody(reason, ''))).toBeUndefined();
});

test.each(ReportReasonSchema.enum)(
  'the reason %s leaves room for the longest details',
  (reason) => {
    const body = buildReportBody(reason, 'a'.repeat(MAX_DETAILS_LENGTH));

    expect(getTooLongError(body, MAX_NOTE_LENGTH)).toBeUndefined();
  },
);

test('a link with an unknown subject is not a report', () => {
  expect(parseReportParams({ ...PARAMS, subject: 'walk' })).toBeNull();
});

test('a link cannot name a photo outside the API', () => {
  const target = parseReportParams({ ...PARAMS, photoUrl: 'https://example.com/photo.jpg' });

  expect(target?.dog.photo_url).toBeNull();
});
