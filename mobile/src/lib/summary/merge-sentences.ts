import type { Activity } from '@/domain/activity';

import type { SpeechFormatter } from './speech-formatter';

/** A sentence about one activity, which `formatSentence` can also format for several. */
interface ActivitySentence {
  activity: Activity;
  formatSentence(activities: string): string;
}

/** Formats `sentences`, merging those that differ only in their activity. */
export function mergeSentences(
  sentences: ActivitySentence[],
  speechFormatter: SpeechFormatter,
): string[] {
  const groups = new Map<string, ActivitySentence & { activities: Activity[] }>();
  for (const sentence of sentences) {
    const key = sentence.formatSentence('');
    groups.set(key, {
      ...sentence,
      activities: [...(groups.get(key)?.activities ?? []), sentence.activity],
    });
  }
  return [...groups.values()].map(({ activities, formatSentence }) =>
    formatSentence(speechFormatter.formatActivities(activities)),
  );
}
