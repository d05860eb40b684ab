import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Unit } from '../../../services/records';
import {
  AppText,
  BackButton,
  DeferredBody,
  HeroHeader,
  IconButton,
  Pill,
  Row,
  Touchable,
} from '../../../shared/components';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { formatAcres } from '../../../shared/utils/format.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { maxFontScale, spacing, touchTarget } from '../../../theme';
import { RatingPill, useAudits } from '../../audits';
import { formatUnitLocation } from '../../units';
import { useUnitActions } from '../hooks/useUnitActions';
import { UnitInfoSheet } from './UnitInfoSheet';

export function UnitHero({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation(['unitDetail', 'common']);
  const { editUnit, exportUnit, showUnitMenu } = useUnitActions(unit);
  const lastAudit = useAudits(unit.id).data?.[0];
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const subtitle = joinDetails([formatUnitLocation(unit), unit.clientName]);
  const infoLabel = t(unit.lat === null ? 'details' : 'common:location.map');
  const titleVariant = useIsTextLarge() ? 'heading' : 'display';
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: maxFontScale.chrome };
  return (
    <HeroHeader style={styles.hero}>
      <View style={styles.toolbar}>
        <BackButton color="onHero" />
        <DeferredBody>
          <View style={styles.actions}>
            <IconButton
              icon="share-outline"
              label={t('export')}
              color="onHero"
              onPress={exportUnit}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:moreActions')}
              color="onHero"
              onPress={showUnitMenu}
            />
          </View>
        </DeferredBody>
      </View>
      <AppText role="heading" variant={titleVariant} color="onHero" {...textProps}>
        {unit.name}
      </AppText>
      {subtitle ? (
        <AppText color="onHeroSecondary" {...textProps}>
          {subtitle}
        </AppText>
      ) : null}
      <Row style={styles.pills}>
        <Pill tone="onHero" label={formatAcres(unit.acres)} />
        {lastAudit && <RatingPill rating={lastAudit.rating} score={lastAudit.score} />}
        <Touchable
          aria-label={infoLabel}
          onPress={() => setIsInfoOpen(true)}
          style={styles.infoButton}
        >
          <Pill
            tone="onHero"
            icon={unit.lat === null ? 'information-circle' : 'location'}
            label={infoLabel}
          />
        </Touchable>
      </Row>
      {isInfoOpen && (
        <UnitInfoSheet unit={unit} onEdit={editUnit} onClose={() => setIsInfoOpen(false)} />
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2 },
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.md },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  pills: { marginTop: spacing.sm },
  infoButton: { justifyContent: 'center', minHeight: touchTarget.standard, marginVertical: -10 },
});
