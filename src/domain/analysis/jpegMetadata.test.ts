import { removeJpegMetadata } from './jpegMetadata';

const JFIF_SEGMENT = 'ffe000074a46494600';
const EXIF_SEGMENT = 'ffe10008457869660000';
const SCAN_SEGMENT = 'ffda0002ffe11234ffd9';

function buildJpeg(...segments: string[]) {
  return Buffer.from(`ffd8${segments.join('')}`, 'hex').toString('base64');
}

test('removes the EXIF segment and keeps every other byte', () => {
  expect(removeJpegMetadata(buildJpeg(JFIF_SEGMENT, EXIF_SEGMENT, SCAN_SEGMENT))).toBe(
    buildJpeg(JFIF_SEGMENT, SCAN_SEGMENT),
  );
});

test('throws for data that is not a JPEG', () => {
  expect(() => removeJpegMetadata(btoa('plain text'))).toThrow('must start with ffd8');
});

test('throws for a JPEG that ends before its scan', () => {
  expect(() => removeJpegMetadata(buildJpeg(JFIF_SEGMENT))).toThrow(/out of range/);
});
