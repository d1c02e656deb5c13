import { expect, it } from 'vitest';
import { createPrivacyMask } from '~/functions/src/ai/model/privacyMask';

const profile = {
  name: 'Ann Lee',
  email: 'ann.lee+cv@example.org',
  phone: '+44 7700 900123',
  links: ['https://www.example.org/in/ann-lee/'],
};

it.each([
  ['ANN  LEE is an analyst', '[[1]] is an analyst'],
  ['Ann is an analyst. Ask for Ann or Ms Lee', '[[1]] is an analyst. Ask for [[1]] or Ms [[2]]'],
  ['Surveyed the lee shore', 'Surveyed the lee shore'],
  ['Write to Ann.Lee+cv@example.org.', 'Write to [[1]].'],
  ['Call 07700 900 123 or +44 (0)7700-900123', 'Call [[1]] or [[2]]'],
  ['See example.org/in/ann-lee', 'See [[1]]'],
  ['Read x[[2]] in R for Ann Lee', 'Read x[[1]] in R for [[2]]'],
  ['Worked with Joann Leeson on 900 cases', 'Worked with Joann Leeson on 900 cases'],
])('sends “%s” as “%s”, and restores it', (body, sent) => {
  const mask = createPrivacyMask(profile);
  expect(mask.hide({ body })).toEqual({ body: sent });
  expect(mask.restore({ body: sent })).toEqual({ body });
});

it.each([
  ['MOLLY O’NEILL', 'Molly reports to Ms O’Neill', '[[1]] reports to Ms [[2]]'],
  ['molly adams', 'Molly is an analyst', '[[1]] is an analyst'],
  ['Molly Adams', 'ADAMS CONSULTING', '[[1]] CONSULTING'],
  ['Li Wu', 'Wu et al., 2021', '[[1]] et al., 2021'],
  ['Ann Lee-Marsh', 'Marsh et al., 2021', '[[1]] et al., 2021'],
])('masks a part of the name “%s” in “%s”', (name, text, expected) => {
  expect(createPrivacyMask({ name, links: [] }).hide(text)).toBe(expected);
});

it('hides a name in a script without spaces', () => {
  expect(createPrivacyMask({ name: '山田太郎', links: [] }).hide('私は山田太郎です')).toBe(
    '私は[[1]]です',
  );
});

it('leaves the input’s own labels alone', () => {
  expect(createPrivacyMask({ name: 'Light', links: [] }).hide({ task: 'light' })).toEqual({
    task: 'light',
  });
});
