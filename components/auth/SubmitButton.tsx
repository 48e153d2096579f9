import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';

interface Props extends ButtonProps {
  form: { isPending: boolean; formError: string | undefined };
}

/** The primary button of an authentication form, below the form's error. */
export function SubmitButton({ form, ...button }: Props) {
  return (
    <>
      <FormError message={form.formError} />
      <Button pill disabled={form.isPending} className="mt-1" {...button} />
    </>
  );
}
