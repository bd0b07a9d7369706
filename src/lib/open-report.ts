import { router } from 'expo-router';

import { buildReportParams, type ReportTarget } from '@/data/report';

export function openReport(target: ReportTarget): void {
  router.push({ pathname: '/feedback', params: buildReportParams(target) });
}
