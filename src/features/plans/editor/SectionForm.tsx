import { useEffect, useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { Plan } from '../../../services/records';
import { AppText, ScrollBody } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing } from '../../../theme';
import { useUnit } from '../../units';
import { UnitMap } from '../components/UnitMap';
import { isValueFilled, matchesFieldType } from '../fieldValues';
import { findFieldIssue } from '../finalization.rules';
import { formatIssue } from '../plans.format';
import type { TemplateField, TemplateSection } from '../templates';
import { EditorNotice } from './EditorNotice';
import { FieldEditor } from './FieldEditor';
import { MismatchedValue } from './MismatchedValue';
import { InputActionsContext, type DraftEditor } from './useDraftEditor';

interface SectionFormProps {
  plan: Plan;
  section: TemplateSection;
  editor: DraftEditor;
  /** The field to scroll to. With it, every empty required field shows its error. */
  targetFieldKey: string | undefined;
}

export function SectionForm({
  plan,
  section,
  editor,
  targetFieldKey,
}: SectionFormProps): ReactElement {
  const preferences = useUnitPreferences();
  const { data: unit } = useUnit(plan.unitId);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  useEffect(() => {
    // Brings the notice into view, because it asks for a decision.
    if (editor.condition === 'overwritten') {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [editor.condition]);

  function scrollToTarget({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.lg, animated: false });
    }
  }

  function getFieldError(field: TemplateField): string | undefined {
    const issue = findFieldIssue(plan, field);
    const isShown = issue && (targetFieldKey !== undefined || issue.kind === 'inverted');
    return isShown ? formatIssue(issue, preferences) : undefined;
  }

  return (
    <ScrollBody ref={scrollRef} isForm>
      <EditorNotice editor={editor} />
      <AppText color="textSecondary">{section.help}</AppText>
      {section.hasUnitMap && unit && <UnitMap lat={unit.lat} lon={unit.lon} />}
      <InputActionsContext key={editor.inputsKey} value={editor.inputActions}>
        {section.fields.map(field => {
          const isTarget = field.key === targetFieldKey;
          const value = plan.fields[field.key];
          return (
            <View key={field.key} onLayout={isTarget ? scrollToTarget : undefined}>
              <FieldEditor
                plan={plan}
                field={field}
                error={getFieldError(field)}
                isTarget={isTarget}
              />
              {isValueFilled(value) && !matchesFieldType(value, field) && (
                <MismatchedValue plan={plan} field={field} />
              )}
            </View>
          );
        })}
      </InputActionsContext>
    </ScrollBody>
  );
}
