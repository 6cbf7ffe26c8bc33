import { useFormik } from 'formik';
import { type Credentials, credentialsSchema } from '../../domain/session';
import { westernDigits } from '../../domain/text';
import { ApiError, type Failure } from '../api/ApiClient';
import type { StringKey, Translate } from '../i18n/translator';
import { signInWith } from '../state/auth';
import { useSession } from '../state/session';
import { useTranslate } from './useLocale';
import { useOnline } from './useOnline';

type FieldName = keyof Credentials;

const FIELD_ERRORS = { tin: 'tinInvalid', email: 'emailInvalid', password: 'passwordInvalid' } as const;
const FIELDS = Object.keys(FIELD_ERRORS) as FieldName[];

const FAILURE_MESSAGES: Partial<Record<Failure, StringKey>> = {
  invalid_credentials: 'wrongCredentials',
  store_not_found: 'storeNotFound',
  mobile_disabled: 'mobileDisabled',
  inactive: 'accountInactive',
  too_many_attempts: 'tooManyAttempts',
  unauthorized: 'sessionExpired',
  network: 'serverUnreachable',
};

interface FieldState {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface SignInForm {
  fields: Record<FieldName, FieldState>;
  /** Why the last attempt failed, or why the last session ended. */
  message: string | null;
  canSubmit: boolean;
  submitting: boolean;
  submit: () => void;
}

function invalidFields(values: Credentials): FieldName[] {
  return FIELDS.filter((name) => !credentialsSchema.shape[name].safeParse(values[name]).success);
}

function explain({ failure, retryAfterSeconds = 60 }: ApiError, t: Translate): string {
  return t(FAILURE_MESSAGES[failure] ?? 'signInFailed', { count: Math.ceil(retryAfterSeconds / 60) });
}

export function useSignInForm(): SignInForm {
  const t = useTranslate();
  const online = useOnline();
  const ending = useSession((state) => state.ending);
  const form = useFormik<Credentials>({
    initialValues: { tin: '', email: '', password: '' },
    validate: (values) => Object.fromEntries(invalidFields(values).map((name) => [name, FIELD_ERRORS[name]])),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      await signInWith(credentialsSchema.parse(values)).catch((error: unknown) =>
        setStatus(error instanceof ApiError ? error : new ApiError('network')),
      );
    },
  });
  const invalid = invalidFields(form.values);

  function field(name: FieldName, tidy: (text: string) => string = (text) => text): FieldState {
    // Not while it is being filled in, unless it alone keeps the button disabled.
    const due = form.touched[name] || (form.values[name] !== '' && invalid.length === 1);
    return {
      value: form.values[name],
      error: due && invalid.includes(name) ? t(FIELD_ERRORS[name]) : undefined,
      onChangeText: (text) => {
        form.setStatus(undefined);
        void form.setFieldValue(name, tidy(text));
      },
      onBlur: () => void form.setFieldTouched(name),
    };
  }

  const refusal = (form.status as ApiError | undefined) ?? (ending && new ApiError(ending));
  const free = online && !form.isSubmitting;
  return {
    fields: {
      tin: field('tin', (text) => westernDigits(text).trim()),
      email: field('email'),
      password: field('password'),
    },
    message: refusal && explain(refusal, t),
    canSubmit: free && invalid.length === 0,
    submitting: form.isSubmitting,
    submit: () => {
      if (free) void form.submitForm();
    },
  };
}
