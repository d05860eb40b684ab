import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanRow } from '../../../services/records';
import { ActionBar, QueryScreen, Screen, ScreenHeader } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text.utils';
import { SectionForm } from '../editor/SectionForm';
import { TITLE_SECTION } from '../editor/titleSection';
import { useDraftEditor } from '../editor/useDraftEditor';
import { useStoredPlan } from '../hooks/usePlans';
import { getPlanTemplate } from '../templates';

function SectionEditor({
  plan,
  route,
  navigation,
}: ScreenProps<'PlanSection'> & { plan: PlanRow }): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { planId, sectionKey, fieldKey } = route.params;
  const editor = useDraftEditor(plan);
  const { draftId } = editor;
  const { sections } = getPlanTemplate(plan);
  const sectionIndex = sections.findIndex(({ key }) => key === sectionKey);
  const templateSection = sections[sectionIndex];
  const section = templateSection ?? TITLE_SECTION;
  const nextSection = templateSection && !fieldKey ? sections[sectionIndex + 1] : undefined;

  useEffect(() => {
    if (draftId !== planId) {
      navigation.setParams({ planId: draftId });
    }
  }, [navigation, draftId, planId]);

  const subtitle = joinDetails([
    templateSection &&
      t('editor.position', { sectionNumber: sectionIndex + 1, sectionCount: sections.length }),
    t(editor.hasUnsavedInput ? 'editor.notSaved' : 'editor.saved'),
  ]);
  const doneAction = {
    label: t('common:done'),
    onPress: (): void => navigation.popTo('Plan', { planId: draftId }),
  };
  const nextAction = nextSection && {
    label: t('editor.nextSection'),
    onPress: (): void =>
      navigation.replace('PlanSection', { planId: draftId, sectionKey: nextSection.key }),
  };
  return (
    <Screen>
      <ScreenHeader title={section.title} subtitle={subtitle} />
      <SectionForm plan={plan} section={section} editor={editor} targetFieldKey={fieldKey} />
      <ActionBar primary={nextAction ?? doneAction} secondary={nextAction && doneAction} />
    </Screen>
  );
}

export function PlanSectionScreen(props: ScreenProps<'PlanSection'>): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <QueryScreen
      query={useStoredPlan(props.route.params.planId)}
      title={t('defaultTitle')}
      isEditor
    >
      {plan => <SectionEditor {...props} plan={plan} />}
    </QueryScreen>
  );
}
