import { MISSING_VALUE, NO_BREAK_SPACE } from '../constants/text';
import type { Locale, UnitPreferences } from '../types/locale';
import type { Quantity } from '../types/quantity';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { convertToDisplayUnit, type DisplayUnit, getDisplayUnits } from './displayUnits';

/** No real measurement reaches this size, and its digits would overflow a row. */
const MAXIMUM_DISPLAYED_VALUE = 1e9;
const MINUS_SIGN = '−';
const SINGULAR_SYMBOLS: Record<string, string> = { steps: 'step', flights: 'flight' };

/** `unit` is empty when `number` already holds it, as in "7 h 05 min". */
export interface QuantityParts {
  number: string;
  unit: string;
}

export interface Formatter extends DateFormatter {
  units: Record<Quantity, DisplayUnit>;
  formatNumber(value: number, fractionDigits?: number): string;
  /** `value` is in the stored unit. `fractionDigits` replaces the quantity's own precision. */
  formatQuantityParts(quantity: Quantity, value: number, fractionDigits?: number): QuantityParts;
  formatQuantity(quantity: Quantity, value: number, fractionDigits?: number): string;
  formatQuantityRange(quantity: Quantity, low: number, high: number): string;
}

/** False for NaN too. */
function isDisplayable(value: number): boolean {
  return Math.abs(value) < MAXIMUM_DISPLAYED_VALUE;
}

export function createFormatter(locale: Locale, preferences: UnitPreferences): Formatter {
  const dateFormatter = createDateFormatter(locale);
  const units = getDisplayUnits(preferences);

  // iOS lets the user choose separators apart from the region, and Intl does not see that choice.
  function formatNumber(value: number, fractionDigits = 0): string {
    if (!isDisplayable(value)) return MISSING_VALUE;
    const digits = Math.abs(value).toFixed(fractionDigits);
    const [whole = '', fraction] = digits.split('.');
    const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
    const groups = whole.replace(/\B(?=(\d{3})+$)/g, locale.groupingSeparator);
    return sign + groups + (fraction === undefined ? '' : locale.decimalSeparator + fraction);
  }

  function formatDuration(minutes: number): string {
    const total = Math.round(minutes);
    const words =
      total < 60
        ? [formatNumber(total), 'min']
        : [formatNumber(Math.floor(total / 60)), 'h', String(total % 60).padStart(2, '0'), 'min'];
    return words.join(NO_BREAK_SPACE);
  }

  function formatQuantityParts(
    quantity: Quantity,
    value: number,
    fractionDigits = units[quantity].fractionDigits,
  ): QuantityParts {
    if (!isDisplayable(value)) return { number: MISSING_VALUE, unit: '' };
    if (quantity === 'timeOfDay') {
      return { number: dateFormatter.formatTime(Math.round(value)), unit: '' };
    }
    if (quantity === 'duration' || quantity === 'approximateDuration') {
      return { number: formatDuration(value), unit: '' };
    }

    const { symbol } = units[quantity];
    const number = formatNumber(convertToDisplayUnit(value, units[quantity]), fractionDigits);
    const isRoundedToZero = !/[1-9]/.test(number);
    const needsPlusSign = quantity === 'temperatureDifference' && value > 0 && !isRoundedToZero;
    return {
      number: needsPlusSign ? `+${number}` : number,
      unit: number === '1' ? (SINGULAR_SYMBOLS[symbol] ?? symbol) : symbol,
    };
  }

  function formatWithUnit(quantity: Quantity, value: number, fractionDigits?: number): string {
    const { number, unit } = formatQuantityParts(quantity, value, fractionDigits);
    return unit === '' || unit === '%' ? number + unit : number + NO_BREAK_SPACE + unit;
  }

  function qualifyText(quantity: Quantity, text: string): string {
    return quantity === 'approximateDuration' && text !== MISSING_VALUE ? `about ${text}` : text;
  }

  function formatQuantityRange(quantity: Quantity, low: number, high: number): string {
    const { number, unit } = formatQuantityParts(quantity, low);
    const separator = unit === '' || quantity === 'temperatureDifference' ? ' to ' : '–';
    return qualifyText(quantity, number + separator + formatWithUnit(quantity, high));
  }

  return {
    ...dateFormatter,
    units,
    formatNumber,
    formatQuantityParts,
    formatQuantity: (quantity, value, fractionDigits) =>
      qualifyText(quantity, formatWithUnit(quantity, value, fractionDigits)),
    formatQuantityRange,
  };
}
