import {
  createDateContent,
  DATE_FORMATS,
  getRegionDateFormat,
  parseDateFields,
} from '@/engine/edit/dateAnnotation';

const DATE = new Date(2027, 2, 9);

test('writes a date in each format', () => {
  expect(
    DATE_FORMATS.map(dateFormat => createDateContent(DATE, dateFormat).text),
  ).toEqual([
    '09/03/2027',
    '03/09/2027',
    '2027-03-09',
    '09.03.2027',
    '9 Mar 2027',
    'Mar 9, 2027',
  ]);
});

test.each([
  ['US', 'MM/dd/yyyy'],
  ['CA', 'yyyy-MM-dd'],
  ['NG', 'dd/MM/yyyy'],
])('region %s defaults to %s', (regionCode, expected) => {
  expect(getRegionDateFormat(regionCode)).toBe(expected);
});

test.each([
  ['09', '03', ' 2027 '],
  ['٩', '٣', '٢٠٢٧'],
  ['९', '३', '२०२७'],
])('reads day %j, month %j and year %j', (day, month, year) => {
  expect(parseDateFields({ day, month, year })).toEqual({
    isValid: true,
    date: DATE,
  });
});

test.each([
  ['29', '2', '2027', 'invalid-date'],
  ['9', '13', '2027', 'invalid-date'],
  ['', '3', '2027', 'invalid-date'],
  ['9', '3', '27', 'invalid-year'],
])(
  'refuses day %j, month %j and year %j as %s',
  (day, month, year, errorCode) => {
    expect(parseDateFields({ day, month, year })).toEqual({
      isValid: false,
      errorCode,
    });
  },
);
