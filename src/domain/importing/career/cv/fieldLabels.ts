export type RoleField = 'title' | 'employer';

const EMPLOYER_LABEL =
  /^(?:name (?:and address )?of (?:the )?)?(?:company|employer|organi[sz]ation|branch)(?: name)?$/i;
const TITLE_LABEL =
  /^(?:job |occupation or )?(?:title|position|role|designation|appointment|post|occupation|rank)(?: last)?(?: held)?$/i;

/** Returns the field that `text` labels, such as `title` for "Position held". */
export function getFieldLabel(text: string): RoleField | undefined {
  if (EMPLOYER_LABEL.test(text)) return 'employer';
  return TITLE_LABEL.test(text) ? 'title' : undefined;
}
