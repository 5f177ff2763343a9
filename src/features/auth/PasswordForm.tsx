import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { PasswordUpdate } from '@/api/generated/schema';
import { useSetPassword } from '@/api/hooks/useAccount';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineAlert } from '@/components/InlineAlert';
import { spacing } from '@/theme/tokens';

import { MIN_PASSWORD_LENGTH, newPasswordSchema, passwordChangeSchema } from './authSchemas';

interface PasswordFormProps {
  needsCurrentPassword: boolean;
  onSaved: () => void;
  onVerificationExpired: () => void;
}

export function PasswordForm({
  needsCurrentPassword,
  onSaved,
  onVerificationExpired,
}: PasswordFormProps): ReactElement {
  const setPassword = useSetPassword();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<PasswordUpdate>({
    resolver: zodResolver(needsCurrentPassword ? passwordChangeSchema : newPasswordSchema),
    defaultValues: { password: '', current_password: '' },
  });

  function reportError(error: Error): void {
    const code = getErrorCode(error);
    const message = getErrorMessage(error);
    if (code === 'current_password_required') onVerificationExpired();
    else setError(code === 'incorrect_password' ? 'current_password' : 'root', { message });
  }

  const submit = handleSubmit((values) => {
    if (setPassword.isPending) return;
    setPassword.mutate(needsCurrentPassword ? values : { password: values.password }, {
      onSuccess: onSaved,
      onError: reportError,
    });
  });

  return (
    <View style={styles.form}>
      {needsCurrentPassword && (
        <FormTextField
          control={control}
          name="current_password"
          label="Current password"
          icon={Lock}
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        icon={Lock}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {formState.errors.root?.message && <InlineAlert message={formState.errors.root.message} />}
      <Button
        size="large"
        label="Save password"
        isLoading={setPassword.isPending}
        onPress={() => void submit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
