import type { FormEvaluation } from '@/core/expenses/form/evaluate';
import type { Ledger } from '@/lib/sync/ledger';
import type { ExpenseFormState } from './useExpenseForm';

export interface FormSectionProps {
  ledger: Ledger;
  form: ExpenseFormState;
  evaluation: FormEvaluation;
  /** Whether Save was pressed. Until then, an input that is only incomplete shows no error. */
  isSubmitted: boolean;
}
