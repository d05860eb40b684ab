import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../services/records';
import { AppText, Card, ItemSummary, Pill, SectionCaption } from '../../../shared/components';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { formatSignatureRole } from '../plans.format';
import { listSignatureBlocks, type SignatureBlock } from '../plans.rules';
import { SignatureDrawing } from '../signing/SignatureDrawing';

function SignatureCard({ role, signature }: SignatureBlock): ReactElement {
  const { t } = useTranslation('plans');
  const roleName = formatSignatureRole(role);
  const certification =
    signature?.certificationNumber &&
    t('signatures.certification', { number: signature.certificationNumber });
  return (
    <Card>
      <ItemSummary
        title={signature?.name ?? roleName}
        subtitle={signature && joinDetails([roleName, certification])}
        badge={!signature?.path && <Pill label={t('signatures.notSigned')} />}
      />
      {signature?.path ? (
        <>
          <SignatureDrawing signerRole={role} path={signature.path} />
          <AppText variant="detail" color="textSecondary">
            {formatDateTime(signature.signedAt)}
          </AppText>
        </>
      ) : null}
    </Card>
  );
}

export function SignatureList({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <>
      <SectionCaption title={t('signatures.title')} />
      {listSignatureBlocks(plan).map((block, blockIndex) => (
        <SignatureCard key={blockIndex} {...block} />
      ))}
    </>
  );
}
