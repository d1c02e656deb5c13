import { createWordSet } from './wordTable';

/** States and provinces of the United States, Canada and Australia, as in an address. */
export const STATE_CODES = createWordSet({
  en: `AL AK AZ AR CA CO CT DC DE FL GA HI ID IL IN IA KS KY LA ME MD MA
  MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY AB BC MB NB
  NS ON QC SK NSW VIC QLD ACT`,
});

export const REGIONS = createWordSet({
  en: `afghanistan albania algeria armenia azerbaijan bahrain belarus bolivia bosnia botswana
  cambodia cameroon costa_rica cuba cyprus dominican_republic ecuador el_salvador ethiopia guatemala
  honduras iceland iraq jamaica kazakhstan kosovo kuwait latvia lithuania malta mauritius moldova
  mongolia montenegro myanmar namibia north_macedonia oman palestine panama paraguay puerto_rico rwanda
  senegal slovakia slovenia sudan syria tanzania uganda uruguay uzbekistan venezuela zambia zimbabwe
  manitoba new_brunswick nova_scotia saskatchewan andhra_pradesh haryana madhya_pradesh punjab
  rajasthan west_bengal argentina australia austria bangladesh belgium brasil brazil bulgaria
  canada chile china colombia croatia czech_republic czechia denmark deutschland egypt england
  espana estonia finland france germany ghana greece hungary india indonesia iran ireland israel
  italia italy japan jordan kenya korea lebanon malaysia mexico morocco nepal netherlands
  the_netherlands new_zealand nigeria northern_ireland norway pakistan peru philippines poland
  portugal qatar republic_of_korea romania russia saudi_arabia scotland serbia south_africa
  south_korea spain sri_lanka sweden switzerland taiwan thailand tunisia turkey turkiye uae uk ukraine
  united_arab_emirates united_kingdom united_states us usa vietnam wales alabama alaska arizona
  arkansas california colorado connecticut delaware florida georgia hawaii idaho illinois indiana
  iowa kansas kentucky louisiana maine maryland massachusetts michigan minnesota mississippi missouri
  montana nebraska nevada new_hampshire new_jersey new_mexico new_york north_carolina north_dakota
  ohio oklahoma oregon pennsylvania rhode_island south_carolina south_dakota tennessee texas utah
  vermont virginia washington west_virginia wisconsin wyoming alberta british_columbia ontario quebec
  new_south_wales queensland gujarat karnataka kerala maharashtra tamil_nadu telangana uttar_pradesh
  africa asia europe angola bahamas barbados belize benin bhutan brunei burkina_faso burundi congo
  eritrea eswatini fiji gabon gambia guinea guyana haiti ivory_coast kyrgyzstan laos lesotho liberia
  libya madagascar malawi maldives mali mozambique nicaragua niger papua_new_guinea sierra_leone
  somalia south_sudan suriname tajikistan togo trinidad_and_tobago turkmenistan yemen
  bedfordshire berkshire buckinghamshire cambridgeshire cheshire cornwall cumbria derbyshire devon
  dorset east_sussex essex gloucestershire hampshire hertfordshire kent lancashire leicestershire
  lincolnshire merseyside middlesex north_yorkshire northamptonshire nottinghamshire oxfordshire
  shropshire somerset south_yorkshire staffordshire suffolk surrey warwickshire west_midlands
  west_sussex west_yorkshire wiltshire worcestershire south_australia tasmania western_australia`,
  de: 'osterreich schweiz frankreich spanien italien polen turkei syrien marokko kamerun bayern hessen',
  fr: `allemagne algerie belgique cameroun cote_d’ivoire cote_d'ivoire espagne ile-de-france italie maroc suisse tunisie`,
  es: 'alemania estados_unidos francia reino_unido republica_dominicana caba cdmx',
});

export const CITIES = createWordSet({
  en: `remote online hybrid onsite on-site virtual various_locations
  multiple_locations remote_work work_from_home abuja accra adelaide albuquerque ann_arbor boise
  boulder buffalo canberra chandigarh christchurch cincinnati cleveland coimbatore columbus coventry
  cupertino durban edmonton el_paso fort_worth honolulu indianapolis indore irvine islamabad
  jacksonville jaipur kochi knoxville louisville memphis milwaukee mississauga newark oakland
  oklahoma_city omaha orlando pretoria raleigh richmond rotterdam sacramento santa_monica st_louis
  stuttgart swansea tampa tucson tulsa waterloo winnipeg abu_dhabi ahmedabad amsterdam athens
  atlanta auckland austin baltimore bangalore bangkok barcelona beijing belfast bengaluru berkeley
  berlin birmingham boston brighton brisbane bristol brooklyn brussels budapest buenos_aires cairo
  calgary cambridge cape_town cardiff charlotte chennai chicago cologne copenhagen dallas delhi denver
  detroit dhaka dubai dublin edinburgh frankfurt geneva glasgow gurgaon gurugram hamburg helsinki
  hong_kong houston hyderabad istanbul jakarta johannesburg kansas_city karachi koln kolkata
  kuala_lumpur kyiv lagos lahore las_vegas leeds leicester lisbon liverpool london los_angeles
  luxembourg lyon madrid manchester manila melbourne menlo_park mexico_city miami milan minneapolis
  montreal moscow mountain_view mumbai munchen munich nairobi nashville new_delhi new_orleans
  new_york new_york_city newcastle noida nottingham nyc oslo ottawa oxford palo_alto paris perth
  philadelphia phoenix pittsburgh portland prague pune redmond riyadh rome salt_lake_city
  san_antonio san_diego san_francisco san_jose santa_clara sao_paulo seattle seoul shanghai sheffield
  shenzhen singapore southampton stockholm sunnyvale sydney taipei tel_aviv tokyo toronto vancouver
  vienna warsaw washington_dc wellington york zurich`,
  de: `aachen augsburg basel bern bielefeld bochum bonn bremen darmstadt dortmund dresden duisburg
    dusseldorf essen frankfurt_am_main freiburg graz hannover heidelberg innsbruck karlsruhe kassel kiel
    leipzig linz mainz mannheim munster nurnberg salzburg wien wiesbaden`,
  fr: `teletravail abidjan alger bordeaux bruxelles casablanca dakar douala geneve grenoble lausanne lille
    marrakech marseille montpellier nantes nice rabat rennes rouen strasbourg toulouse tunis yaounde`,
  es: `remoto alicante bilbao bogota caracas ciudad_de_mexico cordoba granada guadalajara lima malaga
    medellin monterrey montevideo murcia quito rosario santiago sevilla valencia valladolid zaragoza`,
});
