import { Notice } from './Notice';

/** An error that belongs to no field. */
export function FormError({ message }: { message: string | null | undefined }) {
  return message ? <Notice tone="bad" icon="alert-circle-outline" text={message} /> : null;
}
