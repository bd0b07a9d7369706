import { ReportSubjectSchema } from '@/api/schemas.gen';
import type { ReportReason, ReportSubject } from '@/api/types.gen';

/** Leaves room in the note's body for the reason that precedes the details. */
export const MAX_DETAILS_LENGTH = 1900;

export interface ReportTarget {
  dog: { id: string; name: string; photo_url?: string | null };
  subject: ReportSubject;
  /** Required when `subject` is `post`. */
  postId?: string;
  /** Whether the owner has already blocked `dog`. */
  isBlocked?: boolean;
}

export type ReportParams = Partial<
  Record<'dogId' | 'dogName' | 'photoUrl' | 'subject' | 'postId' | 'isBlocked', string>
>;

/** Each label is long enough to be a note's whole body. */
export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment',
  unsafe_behavior: 'Unsafe behaviour',
  inappropriate_content: 'Offensive content',
  spam: 'Spam or scam',
  fake_profile: 'Fake profile',
  other: 'Something else',
};

const SUBJECT_LABELS: Record<ReportSubject, string> = {
  profile: 'profile',
  pin: 'Map pin',
  post: 'post',
  conversation: 'messages',
};

export function formatReportSubject(subject: ReportSubject, dogName?: string | null): string {
  return `${dogName ?? 'A pup'}’s ${SUBJECT_LABELS[subject]}`;
}

/** The reason opens the body, so a report needs no typing. */
export function buildReportBody(reason: ReportReason, details: string): string {
  return [REASON_LABELS[reason], details.trim()].filter(Boolean).join(': ');
}

export function buildReportParams({ dog, subject, postId, isBlocked }: ReportTarget): ReportParams {
  return {
    dogId: dog.id,
    dogName: dog.name,
    photoUrl: dog.photo_url ?? undefined,
    subject,
    postId,
    isBlocked: isBlocked ? 'true' : undefined,
  };
}

/** Returns null unless `params` describe a report. */
export function parseReportParams(params: ReportParams): ReportTarget | null {
  const { dogId, dogName, postId } = params;
  const subject = ReportSubjectSchema.enum.find((value) => value === params.subject);
  if (!dogId || !dogName || !subject) return null;
  // Any link can open this route, so only a photo from the API is loaded.
  const photoUrl = params.photoUrl?.startsWith('/media/') ? params.photoUrl : null;
  return {
    dog: { id: dogId, name: dogName, photo_url: photoUrl },
    subject,
    postId,
    isBlocked: params.isBlocked === 'true',
  };
}
