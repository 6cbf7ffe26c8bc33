import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useTranslate } from '../../hooks/useLocale';
import type { SignInForm } from '../../hooks/useSignInForm';
import { IconButton } from '../basics/IconButton';
import { Field } from './Field';

export function CredentialFields({ form: { fields, submit } }: { form: SignInForm }): ReactElement {
  const t = useTranslate();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);
  return (
    <View role="form">
      <Field
        {...fields.tin}
        name={t('tin')}
        hint={t('tinHint')}
        icon="storefront-outline"
        keyboardType="number-pad"
        inputAccessoryViewButtonLabel={t('next')}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => email.current?.focus()}
      />
      <Field
        {...fields.email}
        ref={email}
        name={t('email')}
        icon="email-outline"
        keyboardType="email-address"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        {...fields.password}
        ref={password}
        name={t('password')}
        icon="lock-outline"
        secureTextEntry={!revealed}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        action={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
    </View>
  );
}
