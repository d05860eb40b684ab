import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecordStore } from '../../../services/records';
import { saveSetting } from '../../../services/settings/settings.repository';
import {
  AppText,
  BrandMark,
  Button,
  HeroHeader,
  ItemSummary,
  Screen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { createThemedStyles, lightTheme, maxFontScale, radius, spacing } from '../../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const store = useRecordStore();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;

  async function continueWithoutAccount(): Promise<void> {
    await store.write(context => saveSetting(context, 'hasSeenWelcome', true));
    navigation.replace('Home');
  }

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <HeroHeader style={styles.hero}>
          <View style={styles.mark}>
            <BrandMark size={46} color={lightTheme.colors.primary} />
          </View>
          <AppText role="heading" variant="wordmark" color="onHero" allowFontScaling={false}>
            {t('common:appName')}
          </AppText>
          <AppText
            color="onHeroSecondary"
            maxFontSizeMultiplier={maxFontScale.chrome}
            style={styles.tagline}
          >
            {t('welcome.tagline')}
          </AppText>
        </HeroHeader>
        <View style={[styles.panel, styles.features]}>
          <ItemSummary icon="document-text" title={t('welcome.formats')} />
          <ItemSummary icon="cloud-offline" title={t('welcome.offline')} />
          <ItemSummary icon="lock-closed" title={t('welcome.locked')} />
        </View>
      </ScrollView>
      <View style={[styles.panel, { paddingBottom }]}>
        <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          variant="secondary"
          label={t('welcome.continueWithoutAccount')}
          onPress={continueWithoutAccount}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
    mark: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: spacing.md,
      borderRadius: radius.sheet,
      backgroundColor: colors.onHero,
    },
    tagline: { fontSize: 17, lineHeight: 25 },
    panel: { gap: spacing.md, padding: spacing.xl, backgroundColor: colors.surface },
    features: { paddingBottom: spacing.sm },
  }),
);
