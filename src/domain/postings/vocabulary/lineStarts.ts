function createAlternation(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

/** Capitalised words that start a line, and are never the second half of a product's name. */
export const LINE_OPENER = createAlternation(`
  Experience Ability Able Must Strong Excellent Knowledge Proficiency Proficient Familiarity Proven
  Demonstrated Understanding Minimum Bachelor Previous Prior Valid Willingness Exceptional Solid
  Current Good Comfortable Fluent Hands-on You We
  Abgeschlossene[rs]? Gute[rs]? Sehr Fundierte[rs]? Mehrjährige Ausgeprägte[rs]? Sichere[rs]? Erste Hohe[rs]?
  Fließende Idealerweise Selbstst?ändige[rs]? Analytische[rs]? Praktische Erfolgreich Wir
  Expérience Maîtrise Bonnes? Excellentes? Connaissances? Capacité Vous Tu Une Nous
  Experiencia Conocimientos? Dominio Manejo Capacidad Disponibilidad Nivel Buena? Se`);

export const ARTICLE = createAlternation('Eine? Un[ea]? Des Les Los');

/** French and Spanish capitalise an infinitive or an abstract noun only at the start of a line. */
export const ROMANCE_LINE_OPENER = `[A-ZÉ][a-zéèî]{3,20}(?:[aei]r|ion|ión|ité|dad|[ae]nce)(?= (?:de[sl]?|d['’]|du|en|et|y|à|l[aeo]s?|el|un[ea]?)(?![a-z]))`;

/** German capitalises every noun, so these start a line only straight after another noun. */
export const GERMAN_NOUN_OPENER = createAlternation(`
  Freude Spaß Interesse Bereitschaft Erfahrung(?:en)? Berufserfahrung Kenntnisse Führerschein
  Teamfähigkeit Zuverlässigkeit Flexibilität Kommunikationsstärke Du Sie`);

/** Capitalised words that end a heading, or the last line before one. */
export const HEADING_WORD = createAlternation(`
  Qualifications Requirements Responsibilities Duties Skills Abilities Experience Education Benefits
  Description Summary Overview Required Preferred Functions Offer License Certification Degree`);

/** Headings that are unmistakable even in the middle of a line. A dot stands for a space. */
export const INLINE_HEADING = createAlternation(`
  (?:(?:Required|Preferred|Minimum|Basic|Key|Job).)?(?:Qualifications|Requirements|Responsibilities)
  About.(?:[Yy]ou|[Uu]s) Who.[Yy]ou.[Aa]re Nice.[Tt]o.[Hh]aves? Who.[Ww]e.[Aa]re
  What.[Yy]ou(?:['’]ll|.[Ww]ill)?.(?:[Bb]ring|[Nn]eed|[Dd]o|[Gg]et)
  What.[Ww]e(?:.[Oo]ffer|(?:['’]re|.[Aa]re).[Ll]ooking.[Ff]or) Show.more Benefits Additional.Information
  About.[Tt]he.(?:[Rr]ole|[Jj]ob|[Tt]eam|[Cc]ompany) Why.[Jj]oin(?:.[Uu]s)? Über.uns
  (?:Dein|Ihr)e?.(?:Profil|Aufgaben|Qualifikation(?:en)?|Vorteile|Benefits) Unser.Angebot Anforderungen
  (?:Was.wir.(?:[Dd]ir.|Ihnen.)?|Wir.)bieten Das.bieten.wir Das.(?:bringst.[Dd]u|bringen.Sie).mit
  Was.(?:[Dd]u.mitbringst|Sie.mitbringen)
  Profil.recherché (?:Votre|Ton).profil (?:Vos|Tes).missions Avantages
  Requisitos(?:.mínimos)? Funciones Responsabilidades Ofrecemos Beneficios`).replaceAll('.', ' ');

/** Words that no sentence or list item ends on. German's separable prefixes are absent. */
export const CONNECTIVE = createAlternation(`
  and or of the a an to with for in including such as &
  und oder der die im von sowie bzw\\.
  et ou de du des la le les à avec en
  y o del con para el`);
