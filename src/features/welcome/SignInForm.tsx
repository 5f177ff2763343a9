import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { useIsSignedIn } from '@/auth/sessionStore';
import { useSendMagicLink, useSignInWithPassword, type LinkRequest } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineAlert } from '@/components/InlineAlert';
import { credentialsSchema, linkRequestSchema } from '@/features/auth/authSchemas';

const linkFormSchema = linkRequestSchema.extend({ password: z.string() });

interface SignInFormProps {
  defaultEmail: string;
  /** Called before each request, so that older notices can make way for its result. */
  onAttempt: () => void;
  onLinkSent: (request: LinkRequest) => void;
  onBrowse: () => void;
}

export function SignInForm({
  defaultEmail,
  onAttempt,
  onLinkSent,
  onBrowse,
}: SignInFormProps): ReactElement {
  const [hasPasswordField, setHasPasswordField] = useState(false);
  const sendLink = useSendMagicLink();
  const signIn = useSignInWithPassword();
  const { control, handleSubmit, trigger, getValues, clearErrors, setFocus } = useForm({
    resolver: zodResolver(hasPasswordField ? credentialsSchema : linkFormSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const error = sendLink.error ?? signIn.error;
  // After a sign-in the form stays busy until the navigator replaces this screen.
  const isSigningIn = useIsSignedIn() || signIn.isPending;
  const isBusy = isSigningIn || sendLink.isPending;

  function clearResults(): void {
    sendLink.reset();
    signIn.reset();
    onAttempt();
  }

  function requestLink(request: LinkRequest): void {
    sendLink.mutate(request, { onSuccess: () => onLinkSent(request) });
  }

  const submit = handleSubmit(({ email, password }) => {
    if (isBusy) return;
    clearResults();
    if (hasPasswordField) signIn.mutate({ email, password });
    else requestLink({ email, isPasswordReset: false });
  });

  async function requestPasswordReset(): Promise<void> {
    clearResults();
    clearErrors();
    if (await trigger('email', { shouldFocus: true })) {
      requestLink({ ...linkRequestSchema.parse(getValues()), isPasswordReset: true });
    }
  }

  function togglePasswordField(): void {
    clearResults();
    clearErrors();
    setHasPasswordField(!hasPasswordField);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        hint={hasPasswordField ? undefined : 'New here? The link creates your account.'}
        icon={Mail}
        inputMode="email"
        autoComplete={hasPasswordField ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={hasPasswordField ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={() => (hasPasswordField ? setFocus('password') : void submit())}
      />
      {hasPasswordField && (
        <FormTextField
          control={control}
          name="password"
          label="Password"
          isLabelHidden
          placeholder="Password"
          icon={Lock}
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
      )}
      {error && <InlineAlert message={getErrorMessage(error)} />}
      <Button
        size="large"
        label={hasPasswordField ? 'Sign in' : 'Email me a sign-in link'}
        isLoading={hasPasswordField ? isSigningIn : sendLink.isPending}
        onPress={() => void submit()}
      />
      <Button
        size="large"
        variant="secondary"
        label={hasPasswordField ? 'Use an email link' : 'Use a password'}
        isDisabled={isBusy}
        onPress={togglePasswordField}
      />
      {hasPasswordField ? (
        <Button
          variant="ghost"
          label="Forgot your password?"
          isLoading={sendLink.isPending}
          isDisabled={isSigningIn}
          onPress={() => void requestPasswordReset()}
        />
      ) : (
        <Button variant="ghost" label="Browse books as a guest" onPress={onBrowse} />
      )}
    </>
  );
}
