import { describe, expect, it } from 'vitest';
import { PLACES_CSV } from '../../../../test/factories/operator.ts';
import { parsePlaces } from './parse-places.ts';

const EXPECTED_PLACES = [
  {
    id: 'zaisan',
    category: 'landmark',
    nameMn: 'Зайсан толгой',
    nameEn: 'Zaisan Hill',
    lat: 47.884,
    lng: 106.915,
    district: 'Хан-Уул',
  },
  {
    id: 'gandan',
    category: 'worship',
    nameMn: 'Гандан хийд',
    nameEn: '',
    lat: 47.923,
    lng: 106.895,
    district: '',
  },
];

describe('parsePlaces', () => {
  it.each([
    ['commas', PLACES_CSV],
    ['a byte order mark', `\uFEFF${PLACES_CSV}`],
    ['CRLF', PLACES_CSV.replaceAll('\n', '\r\n')],
    ['tabs', PLACES_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', PLACES_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ["Excel's delimiter line", `sep=;\r\n${PLACES_CSV.replaceAll(',', ';')}`],
    ['a quoted decimal comma', PLACES_CSV.replace('47.884', '"47,884"')],
    ['scientific notation', PLACES_CSV.replace('47.884', '4.7884E+01')],
    ['another header case', PLACES_CSV.replace('id,category,name_mn', 'ID,Category,Name MN')],
    ['empty rows', `\n${PLACES_CSV.replace('\n', '\n,,,,,,\n\n')}\n\n`],
    ['padded fields', PLACES_CSV.replaceAll(',', ' , ')],
    ['an unknown column', PLACES_CSV.replace(/$/gm, ',extra')],
  ])('reads a file with %s', async (_name, csv) => {
    expect(await parsePlaces(Buffer.from(csv))).toEqual(EXPECTED_PLACES);
  });

  it.each([
    ['swapped coordinates', '47.923,106.895', '106.895,47.923', /^Row 3: .+ are swapped$/],
    ['a lost decimal point', '47.923', '47923', /^Row 3: lat=47923 .+ outside Mongolia/],
    ['an empty latitude', '47.923', '', /^Row 3: lat is not allowed to be empty/],
    ['a text longitude', '106.895', 'east', /^Row 3: lng must be a number.+"east"/],
    ['no name', 'Гандан хийд', '', /^Row 3: name_mn or name_en is required$/],
    ['a NUL character', 'Гандан', 'Ган\0дан', /^Row 3: name_mn must not contain control/],
    ['a duplicate id', 'gandan', 'zaisan', /^Row 3: id=zaisan duplicates row 2$/],
    ['an unquoted decimal comma', '106.895', '106,895', /^Row 3: expected 7 fields/],
    ['a truncated row', '106.895,', '106.8', /^Row 3: expected 7 fields/],
    ['a missing column', ',lng,', ',x,', /^Row 1: .+ columns: lng$/],
    ['an unclosed quote', 'Гандан', '"Гандан', /not valid CSV.+line 3/],
  ])('rejects %s', async (_name, originalText, replacement, expectedMessage) => {
    const file = Buffer.from(PLACES_CSV.replace(originalText, replacement));

    await expect(parsePlaces(file)).rejects.toThrow(expectedMessage);
  });

  it('keeps the quotation marks inside an unquoted name', async () => {
    const [place] = await parsePlaces(
      Buffer.from(PLACES_CSV.replace('Zaisan Hill', 'Hill "Zaisan"')),
    );

    expect(place?.nameEn).toBe('Hill "Zaisan"');
  });

  it('converts a category to snake case', async () => {
    const [place] = await parsePlaces(Buffer.from(PLACES_CSV.replace('landmark', 'Bus Stop')));

    expect(place?.category).toBe('bus_stop');
  });

  it('counts empty rows in a row number', async () => {
    const file = Buffer.from(`${PLACES_CSV}\n\n\nunnamed,,,,47.9,106.9,`);

    await expect(parsePlaces(file)).rejects.toThrow(/^Row 6: /);
  });

  it('rejects a file that is not UTF-8', async () => {
    await expect(parsePlaces(Buffer.from(`\uFEFF${PLACES_CSV}`, 'utf16le'))).rejects.toThrow(
      'not UTF-8',
    );
  });

  it('rejects a header without rows', async () => {
    const file = Buffer.from('id,category,name_mn,name_en,lat,lng,district\n');

    await expect(parsePlaces(file)).rejects.toThrow('must have 1 to 50000 rows');
  });
});
