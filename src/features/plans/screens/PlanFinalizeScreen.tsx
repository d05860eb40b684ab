import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  AppText,
  Footnote,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../theme';
import { PlanDocument } from '../document/PlanDocument';
import { formatPlanTitle } from '../plans.format';
import { SignerCard } from '../signing/SignerCard';
import { usePlanSigning, useSigningData, type SigningData } from '../signing/usePlanSigning';
import { getPlanTemplate } from '../templates';

function FinalizeForm(data: SigningData): ReactElement {
  const { t } = useTranslation('plans');
  const { control, reviewedPlan, isOutdated, reviewLatestVersion, finalizeReviewedPlan } =
    usePlanSigning(data);
  const { signatureRoles, signatureHelp } = getPlanTemplate(reviewedPlan);
  return (
    <Screen>
      <ScreenHeader title={t('finalize.title')} subtitle={formatPlanTitle(reviewedPlan)} isClose />
      <ScrollBody>
        {isOutdated && (
          <Notice
            icon="git-compare"
            title={t('finalize.changedTitle')}
            message={t('finalize.changedMessage')}
            action={{ label: t('finalize.showLatest'), onPress: reviewLatestVersion }}
          />
        )}
        <AppText color="textSecondary">{t('finalize.help')}</AppText>
        {signatureHelp ? (
          <Notice tone="blue" icon="information-circle" message={signatureHelp} />
        ) : null}
        {signatureRoles.map((role, signerIndex) => (
          <SignerCard key={role} control={control} signerIndex={signerIndex} signerRole={role} />
        ))}
        <AppText role="heading" variant="heading" style={styles.reviewTitle}>
          {t('finalize.review')}
        </AppText>
        <PlanDocument plan={reviewedPlan} />
      </ScrollBody>
      <ActionBar
        primary={{
          icon: 'lock-closed',
          label: t('finalize.action'),
          onPress: finalizeReviewedPlan,
        }}
      >
        <Footnote>{t('finalize.warning')}</Footnote>
      </ActionBar>
    </Screen>
  );
}

export function PlanFinalizeScreen({ route }: ScreenProps<'PlanFinalize'>): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <QueryScreen query={useSigningData(route.params.planId)} title={t('finalize.title')} isEditor>
      {data => <FinalizeForm {...data} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  reviewTitle: { marginTop: spacing.lg, marginBottom: -spacing.sm },
});
