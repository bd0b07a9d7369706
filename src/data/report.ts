import type { ReportSubject } from '@/api/types.gen';

export interface ReportTarget {
  dog: { id: string; name: string };
  subject: ReportSubject;
  /** Required when `subject` is `post`. */
  postId?: string;
  /** Whether the owner has already blocked `dog`. */
  isBlocked?: boolean;
}
