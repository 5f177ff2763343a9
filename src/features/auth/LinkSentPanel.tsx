import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { useSendMagicLink, type LinkRequest } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineAlert } from '@/components/InlineAlert';

import { pastedLinkSchema } from './authSchemas';

interface LinkSentPanelProps {
  request: LinkRequest;
  /** Called before a resend, so that older notices can make way for its result. */
  onAttempt?: () => void;
}

/** What a reader can do when the emailed link does not arrive or does not open the app. */
export function LinkSentPanel({ request, onAttempt }: LinkSentPanelProps): ReactElement {
  const navigation = useNavigation();
  const resend = useSendMagicLink();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pastedLinkSchema),
    defaultValues: { link: '' },
  });
  const submit = handleSubmit((params) => {
    resend.reset();
    navigation.navigate('VerifyLink', params);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="link"
        label="Sign-in link"
        isLabelHidden
        placeholder="Or paste the link here"
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Button
        size="large"
        variant={formState.isDirty ? 'primary' : 'secondary'}
        label="Continue with this link"
        onPress={() => void submit()}
      />
      {resend.isSuccess && <InlineAlert tone="success" message="A new link is on its way." />}
      {resend.isError && <InlineAlert message={getErrorMessage(resend.error)} />}
      <Button
        variant="ghost"
        label="Resend the email"
        isLoading={resend.isPending}
        onPress={() => {
          onAttempt?.();
          resend.mutate(request);
        }}
      />
    </>
  );
}
