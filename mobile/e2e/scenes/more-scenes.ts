import { readFile } from 'node:fs/promises';

import { encodeExportFile } from '@/stores/export-file';

import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { buildPersonalData } from '../../test/helpers/personal-data-builders';
import { chooseFile } from '../support/choose-file';
import type { Scene, Step } from './scene';
import {
  chainSteps,
  closeDialog,
  fillField,
  goOffline,
  openDialog,
  tapBack,
  tapControl,
  waitForRole,
  waitForSkeleton,
  waitForTestId,
  waitForText,
} from './steps';

const BACKUP_JSON = encodeExportFile({
  exportedAt: '2026-06-01T10:00:00.000Z',
  data: buildPersonalData(),
});

const tapNext = tapControl('tutorial.next');
const summariseDay = tapControl('assistant.summarise');

function saveApiKey(apiKey: string): Step {
  return chainSteps(fillField('assistant.setup.key', apiKey), tapControl('assistant.setup.save'));
}

function importFile(contents: string): Step {
  return (context) =>
    chooseFile(
      context.page,
      () => tapControl('data.import.action')(context),
      'data.json',
      contents,
    );
}

const importOwnExport: Step = async (context) => {
  const downloadEvent = context.page.waitForEvent('download');
  await tapControl('data.export.action')(context);
  await importFile(await readFile(await (await downloadEvent).path(), 'utf8'))(context);
};

export const MORE_SCENES: Scene[] = [
  {
    settings: { tutorialDone: false, disclaimerAccepted: false },
    states: {
      'tutorial-verdict': waitForText('tutorial.cards.verdict.title'),
      'tutorial-reasons': tapNext,
      'tutorial-models': tapNext,
      'tutorial-privacy': tapNext,
      'tutorial-disclaimer': chainSteps(tapNext, waitForText('tutorial.accept')),
    },
  },
  {
    url: '/more',
    states: {
      more: waitForText('more.sections.riding'),
      settings: chainSteps(
        tapControl('more.settings.title'),
        waitForText('more.settings.unitsTitle'),
      ),
      disclaimer: chainSteps(
        tapBack,
        tapControl('more.disclaimer.title'),
        waitForText('more.disclaimer.points.models.title'),
      ),
    },
  },
  {
    url: '/more/data',
    states: {
      data: waitForText('data.export.action'),
      'data-delete-dialog': openDialog('data.delete.action'),
      'data-import-error': chainSteps(
        closeDialog,
        importFile('[]'),
        waitForText('data.import.problems.unknownFormat'),
      ),
      'data-import-preview': chainSteps(importOwnExport, waitForText('data.import.confirmAdd')),
      'data-privacy': ({ page, t }) =>
        page
          .getByRole('heading', { name: t('data.privacy.title') })
          .evaluate((heading) => heading.scrollIntoView()),
    },
  },
  {
    url: '/more/data',
    storage: { 'data:checklists': { version: 99, data: [] } },
    states: {
      'data-import-refused': chainSteps(
        importFile(BACKUP_JSON),
        waitForText('data.import.mergeProblems.unreadable'),
        ({ page, t }) =>
          page.getByRole('button', { name: t('actions.cancel') }).scrollIntoViewIfNeeded(),
      ),
    },
  },
  {
    url: '/more/news',
    states: {
      news: waitForRole('link'),
      'news-offline': chainSteps(goOffline, waitForText('forecast.freshness.offline')),
      'news-sources': chainSteps(
        tapControl('news.sources.title'),
        waitForText('news.sources.title'),
      ),
      'source-form-error': chainSteps(
        tapControl('news.sources.add'),
        tapControl('news.add.submit'),
        waitForText('news.add.addressEmpty'),
      ),
    },
  },
  {
    url: '/feed-source/new',
    states: {
      'source-form-http-blocked': chainSteps(
        fillField('news.add.address', 'http://http-only.example'),
        tapControl('news.add.submit'),
        waitForText('news.errors.insecureAddress'),
      ),
    },
  },
  { url: '/feed-source/sample-source-0', states: { 'source-edit': waitForText('news.edit.save') } },
  {
    url: '/more/news',
    devState: { serviceModes: { feeds: 'pending' } },
    states: { 'news-loading': waitForSkeleton },
  },
  {
    url: '/more/news',
    devState: { serviceModes: { feeds: 'failing' } },
    states: {
      'news-error': waitForText('news.failed.title'),
      'news-offline-uncached': chainSteps(goOffline, waitForText('news.offline.title')),
    },
  },
  {
    url: '/assistant',
    states: {
      assistant: waitForText('assistant.intro.title'),
      'assistant-setup': chainSteps(summariseDay, waitForText('assistant.setup.promptTitle')),
      'assistant-speaking': chainSteps(
        saveApiKey(TEST_API_KEY),
        summariseDay,
        waitForTestId('transcript'),
      ),
      'assistant-key': chainSteps(
        tapControl('assistant.setup.title'),
        waitForText('assistant.setup.remove'),
      ),
      'assistant-error': chainSteps(
        saveApiKey('unknown'),
        summariseDay,
        waitForText('assistant.failures.keyInvalid'),
      ),
    },
  },
  {
    url: '/assistant',
    states: {
      'assistant-setup-offline': chainSteps(
        waitForText('assistant.summarise'),
        goOffline,
        summariseDay,
        waitForText('assistant.setup.offline'),
      ),
      'assistant-setup-local-summary': chainSteps(
        tapControl('assistant.readLocal'),
        waitForTestId('transcript'),
      ),
    },
  },
  {
    url: '/assistant',
    spots: [],
    states: { 'assistant-empty': waitForText('assistant.empty.title') },
  },
  {
    url: '/spot/deleted',
    storage: { 'data:checklists': { version: 1, data: 'unreadable' } },
    states: { 'not-found-with-storage-notice': waitForText('notFound.title') },
  },
];
