import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppText,
  Notice,
  RadioCard,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import { useIsOnline } from '../../../shared/platform/usePlatform';
import { SignInAgainNotice, useCurrentAccount } from '../../auth';
import { useAccountActions } from '../hooks/useAccountActions';

const CHOICES = ['keep', 'erase'] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const account = useCurrentAccount();
  const isOnline = useIsOnline();
  const { deleteAccount } = useAccountActions();
  const [selectedChoice, setSelectedChoice] = useState<(typeof CHOICES)[number]>('keep');
  return (
    <Screen>
      <ScreenHeader title={t('action')} subtitle={account?.email} />
      <ScrollBody>
        <SignInAgainNotice />
        {!isOnline && <Notice icon="cloud-offline" message={t('offline')} />}
        <Notice tone="red" icon="warning" title={t('warningTitle')} message={t('warningMessage')} />
        <SectionCaption title={t('choiceTitle')} />
        {CHOICES.map(choice => (
          <RadioCard
            key={choice}
            accessibilityLabel={t(`${choice}.title`)}
            accessibilityHint={t(`${choice}.description`)}
            isSelected={choice === selectedChoice}
            onPress={() => setSelectedChoice(choice)}
            heading={<AppText variant="bodyStrong">{t(`${choice}.title`)}</AppText>}
          >
            <AppText variant="detail" color="textSecondary">
              {t(`${choice}.description`)}
            </AppText>
          </RadioCard>
        ))}
      </ScrollBody>
      <ActionBar
        primary={{
          variant: 'destructive',
          label: t('action'),
          isDisabled: !isOnline,
          onPress: () => deleteAccount(selectedChoice === 'keep'),
        }}
      />
    </Screen>
  );
}
