import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText, Button, Card, FormTextField } from '../../../shared/components';
import { formatSignatureRole } from '../plans.format';
import type { SignatureRole } from '../templates';
import { SignatureDrawing } from './SignatureDrawing';
import type { SignaturesFormInput, SignaturesFormOutput } from './signatures.form';
import { SignatureSheet } from './SignatureSheet';

const CERTIFIED_ROLES: SignatureRole[] = ['burn_manager', 'technical_reviewer'];

interface SignerCardProps {
  control: Control<SignaturesFormInput, unknown, SignaturesFormOutput>;
  signerIndex: number;
  signerRole: SignatureRole;
}

export function SignerCard({ control, signerIndex, signerRole }: SignerCardProps): ReactElement {
  const { t } = useTranslation('plans');
  const { field: pathField } = useController({ control, name: `signers.${signerIndex}.path` });
  const [isPadOpen, setIsPadOpen] = useState(false);
  const roleName = formatSignatureRole(signerRole);
  const signLabel = t('signatures.signAs', { role: roleName.toLowerCase() });

  function renderTextField(name: 'name' | 'certificationNumber'): ReactElement {
    const label = t(`signatures.${name}`);
    return (
      <FormTextField
        control={control}
        name={`signers.${signerIndex}.${name}`}
        label={label}
        aria-label={t('signatures.fieldLabel', { role: roleName, label })}
        autoCapitalize={name === 'name' ? 'words' : 'characters'}
        autoCorrect={false}
      />
    );
  }

  function openPad(): void {
    Keyboard.dismiss();
    setIsPadOpen(true);
  }

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {roleName}
      </AppText>
      {renderTextField('name')}
      {CERTIFIED_ROLES.includes(signerRole) && renderTextField('certificationNumber')}
      {pathField.value ? (
        <>
          <SignatureDrawing signerRole={signerRole} path={pathField.value} />
          <Button
            variant="link"
            isCompact
            label={t('signatures.remove')}
            onPress={() => pathField.onChange(null)}
          />
        </>
      ) : (
        <Button variant="secondary" icon="pencil" label={signLabel} onPress={openPad} />
      )}
      {isPadOpen && (
        <SignatureSheet
          title={signLabel}
          onClose={() => setIsPadOpen(false)}
          onConfirm={path => {
            pathField.onChange(path);
            setIsPadOpen(false);
          }}
        />
      )}
    </Card>
  );
}
