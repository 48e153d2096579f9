import type { MonthReport } from '@/core/analytics/report';

export interface ChartProps {
  report: MonthReport;
  /** False while history is still loading, which makes every total provisional. */
  isComplete: boolean;
}
