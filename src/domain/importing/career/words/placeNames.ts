import { createWordSet } from './wordTable';

/** States and provinces of the United States, Canada and Australia, as in an address. */
export const STATE_CODES = createWordSet({
  en: `AL AK AZ AR CA CO CT DC DE FL GA HI ID IL IN IA KS KY LA ME MD MA
  MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY AB BC MB NB
  NS ON QC SK NSW VIC QLD ACT`,
});

export const REGIONS = createWordSet({
  en: `afghanistan africa alabama alaska albania alberta algeria andhra_pradesh andorra angola
    argentina arizona arkansas armenia asia assam australia austria azerbaijan bahamas bahrain
    bangladesh barbados bavaria bedfordshire belarus belgium belize benin berkshire bhutan
    bihar bolivia bosnia botswana brasil brazil british_columbia brunei buckinghamshire
    bulgaria burkina_faso burundi california cambodia cambridgeshire cameroon canada catalonia
    cheshire chhattisgarh chile china colombia colorado congo connecticut cornwall costa_rica
    croatia cuba cumbria cyprus czech_republic czechia danmark delaware denmark derbyshire
    deutschland devon district_of_columbia dominican_republic dorset east_java east_sussex
    ecuador egypt el_salvador england eritrea espana essex estonia eswatini ethiopia europe
    fiji finland florida france gabon gambia gauteng georgia germany ghana gloucestershire goa
    great_britain greece guatemala guinea gujarat guyana haiti hampshire haryana hawaii
    hertfordshire hesse himachal_pradesh holland honduras hungary iceland idaho illinois india
    indiana indonesia iowa iran iraq ireland israel italia italy ivory_coast jamaica japan
    jharkhand jordan kansas karnataka kazakhstan kent kentucky kenya kerala korea kosovo ksa
    kuwait kyrgyzstan lancashire laos latvia lebanon leicestershire lesotho liberia libya
    liechtenstein lincolnshire lithuania lombardy louisiana lower_saxony macau macedonia
    madagascar madhya_pradesh maharashtra maine malawi malaysia maldives mali malta manitoba
    maryland massachusetts mauritius merseyside metro_manila mexico michigan middlesex
    minnesota mississippi missouri moldova monaco mongolia montana montenegro morocco
    mozambique myanmar namibia nebraska nederland nepal netherlands nevada new_brunswick
    new_hampshire new_jersey new_mexico new_south_wales new_york new_zealand newfoundland
    nicaragua niger nigeria norge north_carolina north_dakota north_holland north_macedonia
    north_rhine-westphalia north_yorkshire northamptonshire northern_ireland norway
    nottinghamshire nova_scotia odisha ohio oklahoma oman ontario oregon oxfordshire pakistan
    palestine panama papua_new_guinea paraguay pennsylvania peru philippines poland polska
    portugal puerto_rico punjab qatar quebec queensland rajasthan republic_of_korea
    rhode_island romania russia russian_federation rwanda saskatchewan saudi_arabia saxony
    scotland selangor senegal serbia shropshire sierra_leone sindh slovakia slovenia somalia
    somerset south_africa south_australia south_carolina south_dakota south_holland south_korea
    south_sudan south_yorkshire spain sri_lanka staffordshire sudan suffolk suomi suriname
    surrey sverige sweden switzerland syria taiwan tajikistan tamil_nadu tamilnadu tanzania
    tasmania telangana tennessee texas thailand the_netherlands togo trinidad_and_tobago
    tunisia turkey turkiye turkmenistan uae uganda uk ukraine united_arab_emirates
    united_kingdom united_states united_states_of_america uruguay us usa utah uttar_pradesh
    uttarakhand uzbekistan venezuela vermont victoria viet_nam vietnam virginia wales
    warwickshire washington west_bengal west_java west_midlands west_sussex west_virginia
    west_yorkshire western_australia western_cape wiltshire wisconsin worcestershire worldwide
    wyoming yemen zambia zimbabwe`,
  de: `agypten albanien algerien argentinien australien baden-wurttemberg bayern belgien bosnien
    brandenburg brasilien bulgarien danemark estland finnland frankreich georgien griechenland
    grossbritannien hessen indien indonesien irak irland italien kamerun kanada kasachstan
    kolumbien kroatien lettland libanon litauen luxemburg marokko mecklenburg-vorpommern mexiko
    neuseeland niederlande niederosterreich niedersachsen nordrhein-westfalen norwegen nrw
    oberosterreich osterreich polen rheinland-pfalz rumanien russland saarland sachsen
    sachsen-anhalt schleswig-holstein schweden schweiz serbien singapur slowakei slowenien
    spanien steiermark sudafrika sudkorea syrien thuringen tirol tschechien tunesien turkei
    ungarn vereinigte_staaten vereinigtes_konigreich`,
  fr: `afrique_du_sud algerie allemagne alsace angleterre argentine australie autriche
    auvergne-rhone-alpes belgique bourgogne-franche-comte bresil bretagne bulgarie cameroun
    centre-val_de_loire chili chine colombie comores coree_du_sud cote_d'ivoire cote_d’ivoire
    danemark djibouti ecosse egypte emirats_arabes_unis espagne etats-unis finlande grand_est
    grece guadeloupe guinee hauts-de-france hongrie ile-de-france ile_de_france inde indonesie
    irlande italie japon la_reunion liban malaisie maroc martinique maurice mauritanie mexique
    normandie norvege nouvelle-aquitaine nouvelle-zelande occitanie pays-bas pays_de_la_loire
    perou pologne provence-alpes-cote_d'azur provence-alpes-cote_d’azur rdc republique_tcheque
    roumanie royaume-uni russie singapour suede suisse tchad thailande tunisie turquie wallonie`,
  es: `alemania andalucia antioquia aragon asturias baja_california belgica caba canarias
    cantabria capital_federal cataluna catalunya cdmx comunidad_de_madrid comunidad_valenciana
    cundinamarca dinamarca eeuu estado_de_mexico estados_unidos extremadura finlandia francia
    galicia grecia holanda inglaterra irlanda jalisco japon marruecos navarra noruega
    nuevo_leon pais_vasco paises_bajos polonia region_metropolitana reino_unido
    republica_dominicana rumania rusia sinaloa sonora suecia suiza turquia valle_del_cauca
    yucatan`,
});

export const CITIES = createWordSet({
  en: `aberdeen abu_dhabi abuja accra addis_ababa adelaide ahmedabad albany albuquerque alexandria
    almaty amman amsterdam ankara ann_arbor antwerp arlington athens atlanta auckland austin
    baku baltimore bandung bangalore bangkok barcelona baton_rouge beijing beirut belfast
    belgrade bellevue bengaluru berkeley berlin bhopal bhubaneswar birmingham boise bologna
    boston boulder bratislava brighton brisbane bristol brooklyn brussels bucharest budapest
    buenos_aires buffalo cairo calgary cambridge canberra cape_town cardiff cebu chandigarh
    chapel_hill charlotte chennai chicago chittagong christchurch cincinnati cleveland
    cluj-napoca coimbatore cologne colombo columbus copenhagen coventry cupertino dallas
    dar_es_salaam dehradun delft delhi denver des_moines detroit dhaka doha dubai dublin dundee
    durban durham edinburgh edmonton eindhoven el_paso exeter faisalabad florence fort_worth
    frankfurt fremont gainesville geneva ghaziabad ghent giza glasgow gothenburg guangzhou
    gurgaon gurugram guwahati halifax hamburg hangzhou hanoi harare helsinki ho_chi_minh_city
    hong_kong honolulu houston hybrid hyderabad ibadan indianapolis indore irvine islamabad
    istanbul ithaca izmir jacksonville jaipur jakarta jeddah jersey_city jerusalem johannesburg
    kampala kanpur kansas_city karachi kathmandu kharkiv kiev kigali kitchener knoxville kochi
    kolkata koln krakow kuala_lumpur kyiv lagos lahore las_vegas leeds leicester leuven lisboa
    lisbon liverpool ljubljana london long_beach los_angeles louisville lucknow luxembourg lviv
    lyon madrid makati manchester manhattan manila melbourne memphis menlo_park mexico_city
    miami milan milano milwaukee minneapolis minsk mississauga mohali montreal moscow
    mountain_view multiple_locations mumbai munchen munich muscat mysore nagpur nairobi nanjing
    naples nashville navi_mumbai new_delhi new_haven new_orleans new_york new_york_city newark
    newcastle noida nottingham nyc oakland oklahoma_city omaha on-site online onsite orlando
    osaka oslo ottawa oxford palo_alto paris pasadena perth peshawar philadelphia phoenix
    pittsburgh plano portland porto prague pretoria providence pune quezon_city raleigh
    rawalpindi redmond redwood_city remote remote_work richmond riga rio_de_janeiro riyadh
    rochester roma rome rotterdam sacramento saint_petersburg salt_lake_city san_antonio
    san_diego san_francisco san_jose san_mateo santa_barbara santa_clara santa_cruz
    santa_monica sao_paulo sarajevo scottsdale seattle seoul shanghai sheffield shenzhen
    singapore skopje southampton st_louis st_petersburg stockholm stuttgart sunnyvale surabaya
    surat swansea sydney syracuse taipei tallinn tampa tashkent tbilisi tehran tel_aviv tempe
    thane the_hague thessaloniki tirana tokyo torino toronto trivandrum tucson tulsa turin
    utrecht vadodara vancouver various_locations venice vienna vilnius virtual visakhapatnam
    warsaw washington_dc waterloo wellington winnipeg work_from_home wroclaw wuhan yerevan york
    zagreb zurich`,
  de: `aachen augsburg bamberg basel bayreuth bern bielefeld bochum bonn braunschweig bremen
    chemnitz cottbus darmstadt dortmund dresden duisburg dusseldorf erfurt erlangen essen
    esslingen flensburg frankfurt_am_main freiburg fulda furth gelsenkirchen giessen gottingen
    graz halle hannover heidelberg heilbronn hildesheim homeoffice ingolstadt innsbruck jena
    kaiserslautern karlsruhe kassel kiel kiew klagenfurt koblenz konstanz krefeld leipzig
    leverkusen linz lubeck ludwigsburg ludwigshafen luneburg luzern magdeburg mailand mainz
    mannheim marburg monchengladbach moskau munster neuss nuremberg nurnberg oberhausen
    offenbach oldenburg osnabruck paderborn passau pforzheim potsdam regensburg reutlingen
    rosenheim rostock saarbrucken salzburg siegen st_gallen trier tubingen ulm vor_ort walldorf
    weimar wien wiesbaden winterthur wolfsburg wuppertal wurzburg`,
  fr: `a_distance abidjan agadir aix-en-provence alger amiens angers annecy antananarivo avignon
    bamako barcelone besancon bordeaux boulogne-billancourt brest bruxelles caen casablanca
    cergy chambery clermont-ferrand conakry cotonou courbevoie creteil dakar dijon douala evry
    fes geneve grenoble hybride issy-les-moulineaux kenitra kinshasa la_defense la_rochelle
    lausanne laval le_havre le_mans levallois-perret libreville liege lille limoges lisbonne
    lome londres marrakech marseille meknes metz monastir montpellier moscou mulhouse namur
    nanterre nantes neuchatel niamey nice nimes niort oran orleans orsay ouagadougou oujda pau
    pekin perpignan poitiers port-au-prince rabat reims rennes roubaix rouen saint-denis
    saint-etienne sfax sherbrooke sophia-antipolis sophia_antipolis sousse strasbourg tanger
    teletravail toulon toulouse troyes tunis valenciennes vannes varsovie versailles vienne
    villeurbanne yaounde`,
  es: `a_coruna albacete alicante almeria arequipa asuncion badajoz barranquilla bilbao bogota
    bucaramanga burgos cadiz cali cancun caracas cartagena castellon chihuahua ciudad_de_mexico
    cochabamba concepcion cordoba cuenca cusco distrito_capital en_remoto getafe gijon girona
    granada guadalajara guayaquil hibrido huelva jaen la_habana la_paz la_plata las_palmas lima
    lleida logrono malaga managua manizales mar_del_plata maracaibo medellin merida monterrey
    montevideo murcia oaxaca oviedo palma_de_mallorca pamplona pereira presencial puebla
    queretaro quito remoto rosario salamanca salta san_luis_potosi san_salvador san_sebastian
    santa_fe santiago santiago_de_chile santo_domingo sevilla tarragona tegucigalpa teletrabajo
    tenerife tijuana toledo toluca tucuman valencia valladolid valparaiso veracruz vigo
    vina_del_mar zapopan zaragoza`,
});
