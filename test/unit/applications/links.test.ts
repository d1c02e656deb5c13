import { describe, expect, it } from 'vitest';
import { buildMailtoUri, buildTelUri } from '@/domain/applications/contactLinks';
import { formatLinkHost } from '@/domain/applications/linkLabels';

describe('buildMailtoUri', () => {
  it('encodes characters that would start a header', () => {
    expect(buildMailtoUri('tom?bcc=x@acme.example')).toBe('mailto:tom%3Fbcc%3Dx@acme.example');
  });
});

describe('buildTelUri', () => {
  it.each([
    ['+44 (0)113 496 0000', 'tel:+441134960000'],
    ['(212) 555-0100 ext. 12', 'tel:2125550100'],
    ['030/1234567', 'tel:0301234567'],
    ['0113 496 0000 / 07700 900000', 'tel:01134960000'],
    ['ask reception', undefined],
  ])('converts %s to %s', (phone, expectedUri) => {
    expect(buildTelUri(phone)).toBe(expectedUri);
  });
});

describe('formatLinkHost', () => {
  it.each(['https://www.jobs.example/view/12', 'http://jobs.example?id=1', 'https://jobs.example'])(
    'returns the host of %s',
    (link) => {
      expect(formatLinkHost(link)).toBe('jobs.example');
    },
  );
});
