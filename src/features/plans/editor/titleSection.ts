import { i18n } from '../../../i18n';
import type { TemplateSection } from '../templates';

const t = i18n.getFixedT(null, 'plans');

/** Lets the section editor rename a Draft. It belongs to no template. */
export const TITLE_SECTION: TemplateSection = {
  key: 'title',
  title: t('actions.rename'),
  help: t('name.help'),
  fields: [
    {
      type: 'title',
      format: 'line',
      key: 'title',
      label: t('name.label'),
      example: t('name.example'),
      isOptional: true,
    },
  ],
};
