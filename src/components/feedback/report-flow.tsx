import type { ReactNode } from 'react';

import { ReportForm } from '@/components/feedback/report-form';
import { ReportResult } from '@/components/feedback/report-result';
import type { ReportTarget } from '@/data/report';
import { useReportSubmission } from '@/hooks/use-report';

export function ReportFlow({ target }: { target: ReportTarget }): ReactNode {
  const submission = useReportSubmission(target);
  if (submission.deliveryStatus === 'idle') {
    return <ReportForm target={target} onSubmit={submission.sendReport} />;
  }
  return <ReportResult dogName={target.dog.name} submission={submission} />;
}
