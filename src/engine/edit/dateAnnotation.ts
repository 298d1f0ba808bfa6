import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import type { AnnotationContent } from '@/types/page';
import { parseInteger } from '@/utils/parseNumber';

export type DateContent = Extract<AnnotationContent, { kind: 'date' }>;

/** A date as typed. */
export type DateFields = Record<'day' | 'month' | 'year', string>;

type DateParseResult =
  | { isValid: true; date: Date }
  | { isValid: false; errorCode: 'invalid-year' | 'invalid-date' };

const DAY_FIRST_FORMAT = 'dd/MM/yyyy';
const MONTH_FIRST_FORMAT = 'MM/dd/yyyy';
const ISO_FORMAT = 'yyyy-MM-dd';

export const DATE_FORMATS = [
  DAY_FIRST_FORMAT,
  MONTH_FIRST_FORMAT,
  ISO_FORMAT,
  'dd.MM.yyyy',
  'd MMM yyyy',
  'MMM d, yyyy',
];

const REGION_FORMATS: Record<string, string | undefined> = {
  CA: ISO_FORMAT,
  CN: ISO_FORMAT,
  KR: ISO_FORMAT,
  PH: MONTH_FIRST_FORMAT,
  US: MONTH_FIRST_FORMAT,
};

export function getRegionDateFormat(regionCode: string): string {
  return REGION_FORMATS[regionCode] ?? DAY_FIRST_FORMAT;
}

export function createDateContent(date: Date, dateFormat: string): DateContent {
  return {
    kind: 'date',
    text: format(date, dateFormat),
    isoDate: format(date, ISO_FORMAT),
    dateFormat,
  };
}

export function formatDateFields(date: Date): DateFields {
  return {
    day: format(date, 'd'),
    month: format(date, 'M'),
    year: format(date, 'yyyy'),
  };
}

export function parseDateFields(fields: DateFields): DateParseResult {
  const year = parseInteger(fields.year) ?? 0;
  const monthIndex = (parseInteger(fields.month) ?? 0) - 1;
  const day = parseInteger(fields.day) ?? 0;
  // The century of a two-digit year is ambiguous: forms ask for birth and expiry dates.
  if (year < 1000 || year > 9999) {
    return { isValid: false, errorCode: 'invalid-year' };
  }
  return isExists(year, monthIndex, day)
    ? { isValid: true, date: new Date(year, monthIndex, day) }
    : { isValid: false, errorCode: 'invalid-date' };
}
