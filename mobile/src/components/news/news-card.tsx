import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { newsItemSchema, type NewsItem } from '@/domain/news/news-item';
import { DAY_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

interface NewsCardProps {
  item: NewsItem;
  sourceTitle: string;
  time: number | null;
}

/** Opens the item in the in-app browser. Without an http or https link it is not a control. */
export function NewsCard({ item, sourceTitle, time }: NewsCardProps) {
  const { t } = useTranslation();
  const { formatAge, formatTime } = useFormatter();
  const now = useNow();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const link = newsItemSchema.shape.link.safeParse(item.link).data;
  const title = item.title ?? (item.summary ? null : t('news.untitled'));
  const timeText =
    time === null ? null : now - time < DAY_MS ? formatAge(time, now) : formatTime(time);

  function openLink(url: string): void {
    setHasOpenFailed(false);
    openBrowserAsync(url).catch(() => setHasOpenFailed(true));
  }

  const card = (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color="brand" numberOfLines={1} style={styles.source}>
          {sourceTitle}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {timeText}
        </AppText>
      </View>
      {title && (
        <AppText variant="action" numberOfLines={link ? 4 : undefined}>
          {title}
        </AppText>
      )}
      {item.summary && (
        <AppText
          color={title ? 'textSecondary' : 'text'}
          numberOfLines={link && title ? 3 : undefined}
        >
          {item.summary}
        </AppText>
      )}
      {hasOpenFailed && <FieldError message={t('news.openFailed')} />}
    </Card>
  );
  if (!link) return <View style={styles.row}>{card}</View>;
  return (
    <Touchable
      role="link"
      label={[title ?? item.summary, sourceTitle, timeText].filter(Boolean).join(', ')}
      accessibilityHint={(title && item.summary) ?? undefined}
      onPress={() => openLink(link)}
      style={styles.row}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  source: { flex: 1 },
});
