import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { spacing } from '@/constants/theme';
import type { ReportSubmission } from '@/hooks/use-report';
import { getErrorMessage } from '@/lib/error-messages';
import { navigateBack } from '@/lib/navigation';
import { describeQueuedNote } from '@/store/feedback-outbox';

type ReportResultProps = { dogName: string; submission: ReportSubmission };

export function ReportResult({ dogName, submission }: ReportResultProps): ReactNode {
  const hasBlockFailed = submission.blockStatus === 'error';

  // The outcomes are in the footer, so that a small screen cannot scroll a failure out of view.
  const footer = (
    <>
      <View style={styles.outcomes}>
        <DeliveryBanner submission={submission} />
        <BlockBanner dogName={dogName} submission={submission} />
      </View>
      {hasBlockFailed ? (
        <Button variant="danger" label="Try blocking again" onPress={submission.retryBlock} />
      ) : (
        <Button label="Done" busy={submission.blockStatus === 'pending'} onPress={navigateBack} />
      )}
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <EmptyState
        pose={hasBlockFailed ? 'search' : 'wag'}
        title="Thank you for telling us"
        text="You’ll find your report, and any reply, in More under Feedback. If anyone is in danger, call the emergency services."
      />
    </ScrollContent>
  );
}

function DeliveryBanner({ submission }: { submission: ReportSubmission }): ReactNode {
  const { deliveryStatus, queuedReport } = submission;
  if (deliveryStatus === 'pending') {
    return <Banner icon="time-outline" title="Sending your report" message="Just a moment." />;
  }
  if (queuedReport === undefined) {
    return <Banner tone="success" title="Report sent" message="We read safety reports first." />;
  }
  const message = describeQueuedNote(queuedReport);
  if (queuedReport.status === 'refused') {
    return <Banner tone="danger" title="Report not sent" message={message} />;
  }
  return <Banner icon="time-outline" title="Your report is waiting" message={message} />;
}

function BlockBanner({ dogName, submission }: ReportResultProps): ReactNode {
  switch (submission.blockStatus) {
    case 'idle':
      return null;
    case 'pending':
      return <Banner icon="time-outline" title={`Blocking ${dogName}`} message="Just a moment." />;
    case 'success':
      return (
        <Banner
          tone="success"
          title={`${dogName} is blocked`}
          message="You can undo this in Settings."
        />
      );
    case 'error':
      return (
        <Banner
          tone="danger"
          title={`${dogName} isn’t blocked yet`}
          message={getErrorMessage(submission.blockError)}
        />
      );
  }
}

const styles = StyleSheet.create({
  outcomes: { gap: spacing.sm },
});
