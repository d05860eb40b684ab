import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  SectionCaption,
  SegmentedControl,
  type IconName,
} from '../../../shared/components';
import type { ExportFormat } from '../export.types';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text',
  csv: 'grid',
  json: 'finger-print',
};

interface FormatPickerProps {
  formats: ExportFormat[];
  selectedFormat: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatPicker({
  formats,
  selectedFormat,
  onChange,
}: FormatPickerProps): ReactElement {
  const { t } = useTranslation('exporting');
  return (
    <>
      <SectionCaption title={t('format')} />
      <SegmentedControl
        accessibilityLabel={t('format')}
        options={formats.map(value => ({
          value,
          label: t(`formats.${value}.name`),
          icon: FORMAT_ICONS[value],
        }))}
        value={selectedFormat}
        onChange={onChange}
      />
      <AppText variant="detail" color="textSecondary">
        {t(`formats.${selectedFormat}.description`)}
      </AppText>
    </>
  );
}
