import { buildEntry } from '@test/factories';

import type { LocalRecord } from '../types';
import { getEditTimestamp, getSuccessorTimestamp, mergeChange } from '../versioning';

const EARLIER = '2027-01-23T07:00:00.000Z';
const NOW = '2027-01-23T08:00:00.000Z';
const LATER = '2027-01-23T09:00:00.000Z';

function buildRecord(updatedAt: string, overrides: Partial<LocalRecord> = {}): LocalRecord {
  const data = buildEntry();
  return { type: 'entry', id: data.id, updatedAt, data, syncState: 'pending', ...overrides };
}

function buildFailedRecord(updatedAt: string, fieldName: string): LocalRecord {
  const error = { code: 'validation_failed', fields: { [fieldName]: 'out_of_range' } } as const;
  return buildRecord(updatedAt, { syncState: 'failed', error });
}

describe('getEditTimestamp', () => {
  it.each([
    ['no record', undefined, NOW],
    ['an earlier record', buildRecord(EARLIER), NOW],
    ['a record of the same millisecond', buildRecord(NOW), '2027-01-23T08:00:00.001Z'],
    ['a later tombstone', buildRecord(LATER, { data: null }), '2027-01-23T09:00:00.001Z'],
    [
      'a later record with a refused date',
      buildFailedRecord(LATER, 'date'),
      '2027-01-23T09:00:00.001Z',
    ],
    ['a record with a refused updatedAt', buildFailedRecord(LATER, 'updatedAt'), NOW],
  ])('follows %s', (_name, previous, expected) => {
    expect(getEditTimestamp(previous, Date.parse(NOW))).toBe(expected);
  });

  it('follows the server copy of a record with a refused updatedAt', () => {
    const refused = buildFailedRecord('2040-01-01T00:00:00.000Z', 'updatedAt');
    const previous = { ...refused, serverCopy: { updatedAt: LATER, data: null } };

    expect(getEditTimestamp(previous, Date.parse(NOW))).toBe('2027-01-23T09:00:00.001Z');
  });
});

describe('getSuccessorTimestamp', () => {
  it.each([
    ['the Unix epoch without a record', undefined, '1970-01-01T00:00:00.001Z'],
    ['the previous version', buildRecord(EARLIER), '2027-01-23T07:00:00.001Z'],
  ])('is one millisecond after %s', (_name, previous, expected) => {
    expect(getSuccessorTimestamp(previous)).toBe(expected);
  });
});

describe('mergeChange', () => {
  it.each([
    ['no record', undefined],
    ['an earlier pending record', buildRecord(EARLIER)],
    ['an earlier failed record', buildFailedRecord(EARLIER, 'date')],
    ['a pending record with the same updatedAt', buildRecord(NOW)],
  ])('takes a change as synced over %s', (_name, local) => {
    const incoming = buildRecord(NOW, { data: null });

    expect(mergeChange(local, incoming)).toEqual({ ...incoming, syncState: 'synced' });
  });

  it('keeps a later pending record, with the change as its server copy', () => {
    const local = buildRecord(LATER);

    const merged = mergeChange(local, buildRecord(NOW, { data: null }));

    expect(merged).toEqual({ ...local, serverCopy: { updatedAt: NOW, data: null } });
  });

  it('returns the local record itself for a version that is already synced', () => {
    const local = buildRecord(NOW, { syncState: 'synced' });

    expect(mergeChange(local, buildRecord(NOW))).toBe(local);
  });
});
