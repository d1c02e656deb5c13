import { wordSet } from '../../fit/stopWords';

const COUNTRIES = `
  afghanistan, albania, algeria, andorra, angola, anguilla, argentina, armenia, aruba, australia,
  austria, azerbaijan, bahamas, bahrain, bangladesh, barbados, belarus, belgium, belize, benin,
  bermuda, bhutan, bolivia, botswana, brazil, brunei, bulgaria, burkina faso, burundi, cambodia,
  cameroon, canada, cape verde, central african republic, chad, chile, china, colombia, comoros,
  costa rica, croatia, cuba, curacao, cyprus, czechia, denmark, djibouti, dominica,
  dominican republic, ecuador, egypt, el salvador, equatorial guinea, eritrea, estonia, eswatini,
  ethiopia, fiji, finland, france, gabon, gambia, georgia, germany, ghana, gibraltar, greece,
  greenland, grenada, guadeloupe, guam, guatemala, guernsey, guinea, guyana, haiti, honduras,
  hungary, iceland, india, indonesia, iran, iraq, ireland, isle of man, israel, italy, jamaica,
  japan, jersey, jordan, kazakhstan, kenya, kiribati, kosovo, kuwait, kyrgyzstan, laos, latvia,
  lebanon, lesotho, liberia, libya, liechtenstein, lithuania, luxembourg, madagascar, malawi,
  malaysia, maldives, mali, malta, martinique, mauritania, mauritius, mayotte, mexico, micronesia,
  moldova, monaco, mongolia, montenegro, montserrat, morocco, mozambique, namibia, nauru, nepal,
  netherlands, new caledonia, new zealand, nicaragua, niger, nigeria, north korea,
  north macedonia, norway, oman, pakistan, palau, panama, papua new guinea, paraguay, peru,
  philippines, poland, portugal, puerto rico, qatar, reunion, romania, russia, rwanda, samoa,
  san marino, saudi arabia, senegal, serbia, seychelles, sierra leone, singapore, slovakia,
  slovenia, somalia, south africa, south korea, south sudan, spain, sri lanka, sudan, suriname,
  sweden, switzerland, syria, taiwan, tajikistan, tanzania, thailand, togo, tonga, tunisia,
  turkiye, turkmenistan, tuvalu, uganda, ukraine, united arab emirates, united kingdom,
  united states, uruguay, uzbekistan, vanuatu, vatican city, venezuela, vietnam, western sahara,
  yemen, zambia, zimbabwe, hong kong, myanmar, turkey`;

const OTHER_REGIONS = `
  europe, asia, africa, america, americas, north america, south america, latin america, middle east,
  asia pacific, gulf, britain, england, scotland, wales, northern ireland, midlands, yorkshire,
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, hawaii,
  idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts,
  michigan, minnesota, mississippi, missouri, montana, nebraska, nevada, new hampshire, new jersey,
  new mexico, new york, north carolina, north dakota, ohio, oklahoma, oregon, pennsylvania,
  rhode island, south carolina, south dakota, tennessee, texas, utah, vermont, virginia, washington,
  west virginia, wisconsin, wyoming, midwest, alberta, british columbia, manitoba, new brunswick,
  newfoundland, nova scotia, ontario, quebec, saskatchewan, new south wales, queensland,
  south australia, tasmania, victoria, western australia`;

export const REGION_NAMES: ReadonlySet<string> = new Set(
  `${COUNTRIES},${OTHER_REGIONS}`.split(',').map((name) => name.trim()),
);

export const LANGUAGE_NAMES = wordSet(`
  afrikaans amharic arabic bengali cantonese catalan chinese croatian czech
  danish dutch farsi finnish french german greek gujarati hausa hebrew hindi hungarian igbo
  irish italian japanese korean malay mandarin norwegian persian polish portuguese punjabi slovak
  somali spanish swahili swedish tagalog tamil telugu thai turkish ukrainian urdu vietnamese welsh
  yoruba zulu`);

const IRREGULAR_NATIONALITIES = wordSet(`
  belgian british canadian caribbean european filipino mediterranean mexican nordic scandinavian
  scottish swiss`);

/** Matches a region name plus a suffix (`Kenyan`, `Brazilian`, `Pakistani`) and irregular forms. */
export function isNationality(key: string): boolean {
  return (
    IRREGULAR_NATIONALITIES.has(key) ||
    ['n', 'an', 'ian', 'i'].some(
      (suffix) => key.endsWith(suffix) && REGION_NAMES.has(key.slice(0, -suffix.length)),
    )
  );
}
