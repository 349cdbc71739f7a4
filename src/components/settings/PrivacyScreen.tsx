import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/layout';

const SECTIONS = [
  { name: 'stored', icon: 'document-text-outline' },
  { name: 'access', icon: 'lock-closed-outline' },
  { name: 'device', icon: 'phone-portrait-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('privacy.title')}>
      <ScrollContent>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name} accessible tabIndex={0} style={styles.card}>
            <View style={styles.header}>
              <Tile icon={icon} />
              <Text role="heading" variant="title" style={styles.title}>
                {t(`privacy.${name}.title`)}
              </Text>
            </View>
            <Text color="textMuted">{t(`privacy.${name}.body`)}</Text>
          </Card>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
