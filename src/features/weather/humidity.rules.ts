import { TEMPERATURE_UNITS } from '../../shared/preferences/unitPreferences';

interface PsychrometerReading {
  dryBulbF: number;
  wetBulbF: number;
  elevationFt: number;
}

// The formulas are those of BehavePlus 6. Pressures are in hPa.

function calculateSaturationOverWater(celsius: number): number {
  return 6.1121 * Math.exp((17.502 * celsius) / (240.97 + celsius));
}

function calculateSaturationOverIce(celsius: number): number {
  return 6.1115 * Math.exp((22.452 * celsius) / (272.55 + celsius));
}

/**
 * Returns RH as a whole percentage, or null if the reading is physically impossible: `wetBulbF`
 * exceeds `dryBulbF`, or is so far below it that the vapor pressure is not positive.
 */
export function calculateRelativeHumidity({
  dryBulbF,
  wetBulbF,
  elevationFt,
}: PsychrometerReading): number | null {
  const dryBulbC = TEMPERATURE_UNITS.celsius.toDisplay(dryBulbF);
  const wetBulbC = TEMPERATURE_UNITS.celsius.toDisplay(wetBulbF);
  const airPressure = 1013 * Math.exp(-0.0000375 * elevationFt);
  const wetBulbSaturation =
    wetBulbC < 0 ? calculateSaturationOverIce(wetBulbC) : calculateSaturationOverWater(wetBulbC);
  const vaporPressure =
    wetBulbSaturation - 0.00066 * (1 + 0.00115 * wetBulbC) * airPressure * (dryBulbC - wetBulbC);
  if (wetBulbF > dryBulbF || vaporPressure <= 0) {
    return null;
  }
  return Math.round((100 * vaporPressure) / calculateSaturationOverWater(dryBulbC));
}
