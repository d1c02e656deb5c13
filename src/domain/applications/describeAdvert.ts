import { ADVERT_FIELDS, type Advert, type AdvertField } from '../../types/advert.types';
import { countOf, joinWithConjunction } from '../../utils/text';

export const ADVERT_FIELD_NOUNS: Record<AdvertField, string> = {
  title: 'job title',
  employer: 'employer',
  location: 'location',
  salaryNote: 'salary',
  deadline: 'deadline',
  url: 'link',
};

/** `Found the job title, employer and 6 requirements. Check them before you save.` */
export function describeAdvert({ details, requirements }: Advert): string {
  const nouns = ADVERT_FIELDS.filter((field) => details[field]).map(
    (field) => ADVERT_FIELD_NOUNS[field],
  );
  const article = nouns.length > 0 ? 'the ' : '';
  if (requirements.length > 0) nouns.push(countOf(requirements.length, 'requirement'));
  if (nouns.length === 0) return 'No details were clear from this text. Fill them in yourself.';
  return `Found ${article}${joinWithConjunction(nouns, 'and')}. Check before you save.`;
}
