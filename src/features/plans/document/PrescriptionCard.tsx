import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Prescription } from '../../../services/records';
import { AppText, Card, Row } from '../../../shared/components';
import { formatSmokeDirections, type PrescriptionRow } from '../prescription/prescription.format';
import { getRxLimits } from '../prescription/prescription.rules';
import { RangeBar } from '../prescription/RangeBar';
import { WindRose } from '../prescription/WindRose';

interface PrescriptionCardProps {
  prescription: Prescription;
  rows: PrescriptionRow[];
}

export function PrescriptionCard({ prescription, rows }: PrescriptionCardProps): ReactElement {
  return (
    <Card>
      {rows.map(({ parameter, label, text }) =>
        parameter === 'wind_direction' ? (
          <Row key={parameter} accessible>
            <View style={styles.directions}>
              <AppText>{label}</AppText>
              <AppText variant="bodyStrong">{text}</AppText>
              <AppText variant="detail" color="textSecondary">
                {formatSmokeDirections(prescription.rxWindDirs)}
              </AppText>
            </View>
            <WindRose directions={prescription.rxWindDirs} />
          </Row>
        ) : (
          <View key={parameter} accessible>
            <Row isSpread style={styles.rangeText}>
              <AppText>{label}</AppText>
              <AppText variant="bodyStrong">{text}</AppText>
            </Row>
            <RangeBar parameter={parameter} {...getRxLimits(prescription, parameter)} />
          </View>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  directions: { flex: 1 },
  rangeText: { rowGap: 0 },
});
