import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { RecordForm } from '@/components/ui/record-form';
import { MAX_FEED_TITLE_LENGTH, type FeedSource } from '@/domain/news/feed-source';
import { useRuntime } from '@/hooks/runtime-provider';
import { useRouteRecord } from '@/hooks/use-route-record';
import { createEditSourceFormSchema } from '@/lib/forms/feed-source-form';
import { createResolver } from '@/lib/forms/schema-resolver';
import { getFeedKey } from '@/queries/feed-resource';
import { removeResources } from '@/queries/runtime';
import { deleteFeedSource, saveFeedSource, useFeedSources } from '@/stores/feed-sources';

export function EditSourceScreen() {
  const source = useRouteRecord(useFeedSources());
  return source ? <EditSourceForm key={source.id} source={source} /> : <NotFoundScreen />;
}

function EditSourceForm({ source }: { source: FeedSource }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useForm({
    resolver: createResolver(createEditSourceFormSchema(t)),
    defaultValues: { title: source.title },
  });

  function deleteSource(): void {
    deleteFeedSource(source.id);
    removeResources(runtime, getFeedKey(source));
  }

  return (
    <RecordForm
      form={form}
      title={t('news.edit.title')}
      saveLabel={t('news.edit.save')}
      onSave={({ title }) => saveFeedSource({ ...source, title })}
      deletion={{
        label: t('news.remove.action'),
        confirmation: {
          title: t('news.remove.title', { title: source.title }),
          message: t('news.remove.message'),
          confirmLabel: t('news.remove.confirm'),
        },
        onConfirm: deleteSource,
      }}
    >
      <FormTextField<{ title: string }>
        name="title"
        label={t('news.edit.name')}
        lengthLimit={MAX_FEED_TITLE_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card title={t('news.edit.address')}>
        <AppText selectable>{source.url}</AppText>
      </Card>
    </RecordForm>
  );
}
