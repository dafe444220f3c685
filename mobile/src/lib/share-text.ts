import { isLedBySwell } from '@/domain/activity';
import type { SpotWindow } from '@/domain/planner/planner';

import { capitalize } from './capitalize';
import { getShareLink, getShareParams } from './share-link';
import { formatWindowText, type WindowTextContext } from './window-text';

interface ShareTextContext extends Omit<WindowTextContext, 'now'> {
  /** When the window's forecast was downloaded. */
  fetchedAt: number;
}

const joinParts = (parts: (string | false | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

/** Names are concatenated, because interpolation would expand a placeholder inside one. */
export function formatShareTexts(spotWindow: SpotWindow, context: ShareTextContext) {
  const { t, formatter, fetchedAt } = context;
  const { spot, activity, window, timeZone, confidence } = spotWindow;
  // The text is read later, so it never says "Now" or "Today".
  const texts = formatWindowText(spotWindow, { ...context, now: -Infinity });
  const session = { ...spot, sport: activity.sport, start: window.start, end: window.end };
  const { lat, lon } = getShareParams(session);

  const title = `${formatter.formatActivityName(activity)} · ${spot.name}`;
  const dateText = formatter.formatDate(window.start, 'shortWeekdayDayMonth', timeZone);
  const windText = joinParts(
    [
      isLedBySwell(activity) && `${t('windows.sheet.wind').toLowerCase()} ${texts.windRangeText}`,
      texts.gustKt !== null &&
        t('windows.sheet.gusts', { gust: formatter.formatSpeedValue(texts.gustKt) }),
      !isLedBySwell(activity) && texts.shoreText,
    ],
    ', ',
  );
  const conditionLines = [
    joinParts([texts.measureText, windText], ', '),
    `${t('share.text.verdict')} · ${t(`windows.confidences.${confidence}`)}`,
    t('share.text.forecast', {
      time: formatter.formatDateTime(fetchedAt, 'shortWeekdayDay', timeZone),
    }),
  ];
  const mapLine = `${t('share.text.map')} https://www.google.com/maps?q=${lat},${lon}`;
  const linkLine = `${t('share.text.link')} ${getShareLink(session)}`;
  const timeLine = `${capitalize(dateText)} · ${texts.hoursText}${texts.zoneText}`;
  const gearLine = joinParts([texts.gearText, texts.wetsuitText], ', ');

  return {
    title,
    /** For a friend, so without the rider's gear. */
    message: [title, timeLine, ...conditionLines, mapLine, linkLine].join('\n'),
    eventDescription: joinParts([...conditionLines, gearLine, mapLine, linkLine], '\n'),
  };
}
