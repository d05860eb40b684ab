/** Inclusive bounds of a numeric field. */
export interface NumberRange {
  min: number;
  max: number;
}

// The server applies the same limits. Lengths count Unicode code points.
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_LIST_LENGTH = 200;
export const MAX_RECORD_BYTES = 1_000_000;
export const MAX_ACRES = 100_000;
export const MAX_DBH_INCHES = 400;

export const LATITUDE_RANGE: NumberRange = { min: -90, max: 90 };
export const LONGITUDE_RANGE: NumberRange = { min: -180, max: 180 };
export const TEMPERATURE_F_RANGE: NumberRange = { min: -58, max: 140 };
export const PERCENT_RANGE: NumberRange = { min: 0, max: 100 };
export const WIND_MPH_RANGE: NumberRange = { min: 0, max: 200 };
export const DEGREES_RANGE: NumberRange = { min: 0, max: 360 };
export const MIXING_HEIGHT_FT_RANGE: NumberRange = { min: 0, max: 60_000 };
export const ELEVATION_FT_RANGE: NumberRange = { min: -300, max: 15_000 };
export const STEM_COUNT_RANGE: NumberRange = { min: 1, max: 1_000_000 };
