import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthErrorCode, AuthResult } from '@/lib/auth/errors';
import { MIN_PASSWORD_LENGTH, validateAuthFields, type AuthFields } from '@/lib/auth/validation';

type FieldName = keyof AuthFields;

/** The field at which an error is shown. Any other error belongs to the form. */
const ERROR_FIELDS: Partial<Record<AuthErrorCode, FieldName>> = {
  nameRequired: 'name',
  emailRequired: 'email',
  invalidEmail: 'email',
  emailTaken: 'email',
  linkMismatch: 'email',
  passwordRequired: 'password',
  wrongCredentials: 'password',
  wrongPassword: 'password',
  shortPassword: 'newPassword',
  weakPassword: 'newPassword',
};

/** Holds the values, errors and pending state of a form with the fields in `initialValues`. */
export function useAuthForm<Name extends FieldName = never>(initialValues: Record<Name, string>) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<AuthErrorCode[]>([]);
  const [isPending, setIsPending] = useState(false);
  const isRequestActive = useRef(false);

  const getMessage = (code: AuthErrorCode | undefined) =>
    code && t(`auth.errors.${code}`, { min: MIN_PASSWORD_LENGTH });
  const isFieldError = (code: AuthErrorCode) =>
    Object.keys(values).some((name) => ERROR_FIELDS[code] === name);

  /** Runs `request` without validation and shows its error. Ignored while another request is active. */
  async function runRequest<T>(request: () => Promise<AuthResult<T>>, onSuccess?: (value: T) => unknown) {
    if (isRequestActive.current) return;
    isRequestActive.current = true;
    setErrors([]);
    setIsPending(true);
    const result = await request();
    if (result.ok) await onSuccess?.(result.value);
    else setErrors([result.error]);
    isRequestActive.current = false;
    setIsPending(false);
  }

  /** Validates the fields and, if all are valid, runs `request`. */
  async function submitForm<T>(request: () => Promise<AuthResult<T>>, onSuccess?: (value: T) => unknown) {
    const validationErrors = validateAuthFields(values);
    if (validationErrors.length > 0) setErrors(validationErrors);
    else await runRequest(request, onSuccess);
  }

  const getFieldProps = (name: Name) => ({
    value: values[name],
    error: getMessage(errors.find((code) => ERROR_FIELDS[code] === name)),
    onChangeText(text: string) {
      setValues((current) => ({ ...current, [name]: text }));
      setErrors((current) => current.filter((code) => ERROR_FIELDS[code] !== name));
    },
  });

  const formError = getMessage(errors.find((code) => !isFieldError(code)));
  const clearErrors = () => setErrors([]);
  return { values, isPending, formError, getFieldProps, runRequest, submitForm, clearErrors };
}
