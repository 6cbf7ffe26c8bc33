import type { ReactElement } from 'react';
import { Button } from '../components/basics/Button';
import { CredentialFields } from '../components/signIn/CredentialFields';
import { FormPage } from '../components/signIn/FormPage';
import { Welcome } from '../components/signIn/Welcome';
import { useTranslate } from '../hooks/useLocale';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignIn(): ReactElement {
  const t = useTranslate();
  const form = useSignInForm();
  const label = t(form.submitting ? 'signingIn' : 'signIn');
  return (
    <FormPage
      top={<Welcome />}
      error={form.message}
      button={<Button kind="filled" label={label} disabled={!form.canSubmit} onPress={form.submit} />}
    >
      <CredentialFields form={form} />
    </FormPage>
  );
}
