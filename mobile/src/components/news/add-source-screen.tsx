import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { RecordLimitGuard } from '@/components/ui/record-limit-guard';
import { MAX_FEED_SOURCE_COUNT } from '@/domain/news/feed-source';
import { useAddFeedSource } from '@/hooks/news/use-add-feed-source';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useIsOnline } from '@/hooks/use-is-online';
import { createAddSourceFormSchema } from '@/lib/forms/feed-source-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { useFeedSources } from '@/stores/feed-sources';

import { describeFeedError } from './describe-feed-error';

export function AddSourceScreen() {
  const { t } = useTranslation();
  const sourceCount = useFeedSources().length;
  return (
    <RecordLimitGuard
      scope="news"
      header={t('news.add.title')}
      icon="newspaper"
      recordCount={sourceCount}
      limit={MAX_FEED_SOURCE_COUNT}
    >
      <AddSourceForm />
    </RecordLimitGuard>
  );
}

function AddSourceForm() {
  const { t } = useTranslation();
  const addSource = useAddFeedSource();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: createResolver(createAddSourceFormSchema(t)),
    defaultValues: { address: '' },
  });
  const { control, handleSubmit, setError } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const leaveForm = useDiscardGuard(isDirty);

  const showError = (message: string) => setError('address', { message });
  const submitForm = handleSubmit(async ({ address }) => {
    await addSource(address).then(
      (result) => {
        if (result.status === 'added') leaveForm();
        if (result.status === 'duplicate') {
          showError(t('news.add.duplicate', { title: result.existingSource.title }));
        }
      },
      (error: unknown) => showError(isOnline ? describeFeedError(t, error) : t('news.add.offline')),
    );
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('news.add.title')}
        footer={
          <Button
            label={t(isSubmitting ? 'news.add.checking' : 'news.add.submit')}
            isBusy={isSubmitting}
            onPress={() => submitForm()}
          />
        }
      >
        <FormTextField<{ address: string }>
          name="address"
          label={t('news.add.address')}
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
        />
        <AppText color="textSecondary">{t('news.add.hint')}</AppText>
      </FormScreen>
    </FormProvider>
  );
}
