import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { Pill, PillWrap } from '@/components/ui/pill';
import { BackButton, Screen } from '@/components/ui/screen';
import { FieldLabel } from '@/components/ui/text-field';
import {
  AI_PROVIDER_DEFAULTS,
  AI_PROVIDERS,
  canReuseKey,
  type AiCredential,
  type AiEndpoint,
  type AiProvider,
} from '@/domain/ai-credential';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createCredentialFormSchema } from '@/lib/forms/credential-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { useServices } from '@/services/services';
import { deleteCredential, readEndpoint, saveCredential } from '@/stores/ai-credential';

import { OfflineSummary } from './offline-summary';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export function KeyScreen() {
  const { t } = useTranslation();
  const { secrets } = useServices();
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: ['aiEndpoint'],
    queryFn: () => readEndpoint(secrets),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  if (isFetchedAfterMount) return <KeyForm savedEndpoint={data ?? null} />;
  return (
    <Screen title={t('assistant.setup.title')} headerLeft={<BackButton />}>
      {null}
    </Screen>
  );
}

function KeyForm({ savedEndpoint }: { savedEndpoint: AiEndpoint | null }) {
  const { t } = useTranslation();
  const { secrets } = useServices();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const form = useForm<AiCredential>({
    defaultValues: {
      provider: 'openai',
      ...AI_PROVIDER_DEFAULTS.openai,
      ...savedEndpoint,
      apiKey: '',
    },
    resolver: createResolver(createCredentialFormSchema(t, savedEndpoint)),
  });
  const { isDirty, isSubmitting } = form.formState;
  const [provider, baseUrl] = useWatch({ control: form.control, name: ['provider', 'baseUrl'] });
  const leaveForm = useDiscardGuard(isDirty);

  function selectProvider(nextProvider: AiProvider): void {
    if (nextProvider === provider) return;
    const endpoint =
      savedEndpoint?.provider === nextProvider ? savedEndpoint : AI_PROVIDER_DEFAULTS[nextProvider];
    form.setValue('provider', nextProvider, { shouldDirty: true });
    form.setValue('baseUrl', endpoint.baseUrl, { shouldDirty: true });
    form.setValue('model', endpoint.model, { shouldDirty: true });
    form.clearErrors();
  }

  // Not a mutation, whose variables would put the key in the query client's cache.
  function leaveAfterWrite(write: Promise<void>): Promise<void> {
    return write.then(
      () => leaveForm(),
      () => setHasWriteFailed(true),
    );
  }

  const footer = (
    <>
      {hasWriteFailed && <Banner tone="error" message={t('assistant.setup.writeFailed')} />}
      <Button
        label={t('assistant.setup.save')}
        isBusy={isSubmitting}
        onPress={() =>
          form.handleSubmit((values) => leaveAfterWrite(saveCredential(secrets, values)))()
        }
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={t('assistant.setup.title')} footer={footer}>
        <Card title={savedEndpoint ? undefined : t('assistant.setup.promptTitle')}>
          <AppText>{t('assistant.setup.prompt')}</AppText>
        </Card>
        {!savedEndpoint && <OfflineSummary />}
        <View>
          <FieldLabel label={t('assistant.setup.provider')} />
          <PillWrap label={t('assistant.setup.provider')}>
            {AI_PROVIDERS.map((option) => (
              <Pill
                key={option}
                label={t(`assistant.setup.providers.${option}`)}
                isSelected={option === provider}
                onPress={() => selectProvider(option)}
              />
            ))}
          </PillWrap>
        </View>
        {provider === 'other' && (
          <>
            <FormTextField<AiCredential>
              name="baseUrl"
              label={t('assistant.setup.address')}
              placeholder="https://example.com/v1"
              keyboardType="url"
              {...VERBATIM_INPUT_PROPS}
            />
            <AppText variant="caption" color="textSecondary">
              {t('assistant.setup.addressHint')}
            </AppText>
          </>
        )}
        <FormTextField<AiCredential>
          name="apiKey"
          label={t('assistant.setup.key')}
          placeholder={
            canReuseKey(savedEndpoint, { provider, baseUrl })
              ? t('assistant.setup.keySaved')
              : undefined
          }
          secureTextEntry
          {...VERBATIM_INPUT_PROPS}
        />
        <FormTextField<AiCredential>
          name="model"
          label={t('assistant.setup.model')}
          {...VERBATIM_INPUT_PROPS}
        />
        {savedEndpoint && (
          <DeleteButton
            label={t('assistant.setup.remove')}
            confirmation={{
              title: t('assistant.setup.removeTitle'),
              message: t('assistant.setup.removeMessage'),
            }}
            onConfirm={() => leaveAfterWrite(deleteCredential(secrets))}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
