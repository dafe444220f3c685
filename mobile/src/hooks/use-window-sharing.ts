import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { addCalendarEntry, calendarEntrySchema } from '@/domain/planner/calendar-entry';
import type { SpotWindow } from '@/domain/planner/planner';
import { encodeCalendarFile } from '@/lib/calendar-file';
import { formatShareTexts } from '@/lib/share-text';
import { getForecastKeyPrefix } from '@/queries/forecast-resources';
import { useServices } from '@/services/services';
import { gearCollection } from '@/stores/collections';

import { useRuntime } from './runtime-provider';
import { useFormatter } from './use-formatter';

const ENTRY_FORMAT = { version: 1, schema: z.array(calendarEntrySchema) };

type ShareFormat = 'text' | 'calendar';

/** Offers `spotWindow`, from the forecast downloaded at `fetchedAt`, on the share sheet. */
export function useWindowSharing(spotWindow: SpotWindow, fetchedAt: number) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { files, logger } = useServices();
  const runtime = useRuntime();
  const { spot, activity } = spotWindow;

  async function recordCalendarEntry() {
    const cache = runtime.getCache();
    const key = `${getForecastKeyPrefix(spot)}calendar:${spot.id}:${activity.id}`;
    const stored = await cache.read({ ...ENTRY_FORMAT, key });
    const now = Date.now();
    const entries = addCalendarEntry(stored?.value ?? [], spotWindow, now);
    await cache.write({ ...ENTRY_FORMAT, key }, { value: entries, fetchedAt: now });
    return entries[0];
  }

  const { mutate, isError, isPending, variables } = useMutation({
    networkMode: 'always',
    async mutationFn(format: ShareFormat) {
      const gear = gearCollection.getValue();
      const texts = formatShareTexts(spotWindow, { t, formatter, gear, fetchedAt });
      if (format === 'text') return files.shareText(texts.message);
      const content = encodeCalendarFile({
        ...(await recordCalendarEntry()),
        summary: texts.title,
        location: spot.name,
        description: texts.eventDescription,
      });
      return files.shareCalendarFile('shorecall-session.ics', content);
    },
    onError: (error, format) => logger.logError(`Share window as ${format}`, error),
  });

  return {
    /** Does nothing while the share sheet is opening or open. */
    shareWindow(format: ShareFormat): void {
      if (!isPending) mutate(format);
    },
    errorMessage: isError ? t(`share.failed.${variables}`) : undefined,
  };
}
