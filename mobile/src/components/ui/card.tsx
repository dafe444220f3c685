import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Button, IconButton } from './button';
import { Sheet } from './sheet';

interface CardProps extends ViewProps {
  title?: string;
  /** A plain explanation of the card, behind an info icon. */
  info?: string;
}

export function Card({ title, info, style, children, ...viewProps }: CardProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...viewProps}
    >
      {title && (
        <SectionTitle title={title} accessory={info && <InfoButton {...{ title, info }} />} />
      )}
      {children}
    </View>
  );
}

interface SectionTitleProps {
  title: string;
  accessory?: ReactNode;
}

/** The grey uppercase title of a card or of a group of cards. */
export function SectionTitle({ title, accessory }: SectionTitleProps) {
  return (
    <View style={styles.titleRow}>
      <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

interface InfoButtonProps {
  title: string;
  info: string;
  /** A data attribution, shown as a caption under `info`. */
  credit?: string;
}

export function InfoButton({ title, info, credit }: InfoButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        size={20}
        label={t('actions.about', { title })}
        onPress={() => setIsOpen(true)}
        style={styles.infoButton}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {info.split('\n\n').map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
          {credit && (
            <AppText variant="caption" color="textSecondary">
              {credit}
            </AppText>
          )}
          <Button variant="secondary" label={t('actions.gotIt')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    boxShadow: SHADOWS.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  infoButton: { margin: -SPACING.md },
});
