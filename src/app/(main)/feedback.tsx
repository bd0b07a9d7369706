import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NoteForm } from '@/components/feedback/note-form';
import { NoteList } from '@/components/feedback/note-list';
import { ReportFlow } from '@/components/feedback/report-flow';
import { StackPage } from '@/components/ui/stack-page';
import { parseReportParams, type ReportParams } from '@/data/report';

export default function FeedbackScreen(): ReactNode {
  const target = parseReportParams(useLocalSearchParams<ReportParams>());
  return (
    <StackPage title={target ? 'Safety report' : 'Feedback'}>
      {target ? <ReportFlow target={target} /> : <NoteList form={<NoteForm />} />}
    </StackPage>
  );
}
