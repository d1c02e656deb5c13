/** Sales, marketing, customer service, retail and hospitality. */
export const COMMERCE = `
customer, client, guest, consumer, shopper, service user, kunde, gast, gäste, clientèle, cliente,
  huésped
customer service, customer care, customer support, customer experience, customer facing,
  client facing, customer focus, client service, guest service, guest experience,
  dealing with the public, general public, kundenservice, kundenbetreuung, kundenorientierung,
  kundenkontakt, serviceorientiert, service client, relation client, sens du service,
  atención al cliente, servicio al cliente, orientación al cliente, trato con el cliente > customer,
  complaint, customer satisfaction, call centre, enquiries, reception, served, sales assistant,
  cashier, waiter
customer satisfaction, csat, nps, net promoter, guest satisfaction, kundenzufriedenheit,
  satisfaction client, satisfacción del cliente > reviews, rating, mystery shopper, feedback,
  tripadvisor, stars, bewertung, avis, reseñas, complaint
complaint, difficult customers, challenging customers, escalation, beschwerde, reklamation,
  réclamation, litige, queja, reclamación, incidencia > refund, angry, unhappy, upset, dispute,
  de escalate
call centre, call center, contact centre, contact center, telephone, phone, telefon, centre d'appels
  > calls, inbound, outbound, switchboard, helpline, anrufe, appels, llamadas
sales, sell, vertrieb, verkauf, vente, vendre, vendeur, ventas, vender, comercial > quota, revenue,
  deal, upsell, account executive, business development, commission, conversion, umsatz,
  chiffre d'affaires
business development, new business, prospecting, lead generation, generate leads, cold call,
  outbound, akquise, neukunden, prospection, captación > pipeline, new clients, new accounts,
  new customers, new logos, sdr, bdr, leads, nouveaux clients, nuevos clientes
account management, key account, client relationship, customer relationship, customer success,
  client management, bestandskunden, portefeuille clients, cartera de clientes > renewal, retention,
  upsell, accounts, portfolio, quarterly business review
retention, retain, churn, loyalty, kundenbindung, fidélisation, fidelización > renewal, repeat, rewards,
  membership, store card
upsell, up sell, cross sell, add on sales, link selling, zusatzverkauf, vente additionnelle,
  venta cruzada > average transaction, basket, attachment rate, expansion, panier moyen
close deals, closing, sales cycle, abschluss > deal, win, signed, contract
b2b, business to business, enterprise > saas, corporate clients, mid market, wholesale, key account
saas, software as a service > subscription, arr, mrr, cloud software
crm, customer relationship management, donor database > salesforce, hubspot, dynamics, pipedrive,
  zoho, raiser's edge
marketing, mercadotecnia > campaign, brand, seo, advertising, social media, content, promotion
digital marketing, online marketing, performance marketing, growth marketing, marketing digital,
  webmarketing, demand generation > seo, paid media, social media, email marketing, google analytics
search engine optimisation, seo, organic search, référencement, posicionamiento > organic traffic,
  ranking, semrush, ahrefs, keyword, backlink, search console
paid media, paid search, paid social, pay per click, ppc, SEM, SEA, advertising, ads, media buying,
  werbung, publicité, publicidad > google ads, adwords, meta ads, roas, cost per, ad spend
social media, social channels, social network, community management, soziale medien,
  réseaux sociaux, redes sociales, rrss > instagram, tiktok, facebook, linkedin, twitter, youtube,
  followers, hootsuite
email marketing, email campaign, marketing automation, lifecycle marketing, emailing, eblast,
  e blast > newsletter, mailchimp, klaviyo, hubspot, marketo, braze, brevo, open rate, nurture
copywriting, content, copy, storytelling, editorial, contenu, contenido, texte > blog, article,
  write, newsletter, case study, white paper, video, podcast
edit, proofread, copyedit, lektorat, relecture > style guide, manuscript
web analytics, marketing analytics, campaign performance, analytics tool > google analytics,
  mixpanel, amplitude, adobe analytics, attribution, roi, matomo, looker studio
google analytics, ga4
return on investment, roi > roas, payback, cost per
public relations, PR, media relations, press, pressearbeit, relations presse, prensa > journalist,
  coverage, spokesperson
brand, marke, marque, marca > rebrand, identity, positioning, tone of voice, logo
campaign, kampagne, campagne, campaña
market research, competitor analysis, consumer insight, marktforschung, étude de marché,
  estudio de mercado > survey, focus group, segmentation
go to market, gtm, product launch, product marketing > launch, positioning
e-commerce, online shop, online store, online retail, onlineshop, tienda online,
  comercio electrónico > shopify, magento, woocommerce, amazon, checkout, marketplace, prestashop
retail, store, shop, einzelhandel, filiale, magasin, boutique, grande distribution, tienda, comercio
  > supermarket, cashier, sales assistant, sales associate, merchandising, till
cash handling, handle cash, till, cash register, point of sale, POS, epos, cashier, checkout, kasse,
  caisse, encaissement, caja, tpv > cash, takings, float, banking, payments
merchandising, display, planogram, warenpräsentation, mise en rayon, escaparate > window, layout
loss prevention, shrink, shrinkage, stock loss, démarque, merma > theft, shoplifting, stocktake
hospitality, gastronomie, hotellerie, restauration, hostelería > hotel, restaurant, bar, cafe,
  catering, waiter, barista, chef, pub, guest
waiter, waitress, waiting staff, table service, kellner, serveur, camarero
chef, cook, culinary, kitchen, koch, küche, cuisine, cuisinier, cocina, cocinero > menu, pastry,
  covers, cookery, catering, brigade
food safety, food hygiene, haccp, food handler, lebensmittelhygiene, hygiène alimentaire,
  seguridad alimentaria, manipulador de alimentos, appcc > servsafe, allergen, hygiene rating, eho,
  health inspection
allergen, dietary, allergy, special diets, alérgenos > gluten, vegan, coeliac
banqueting, event catering, private dining, bankett > wedding, buffet, gala dinner
menu, recipe, dishes, speisekarte, carte, carta, platos
food cost, gross profit, GP, margin, wareneinsatz, escandallo > waste, portion, costing
property management system, pms, reservation system, booking system, gestión hotelera,
  hotelsoftware, logiciel hôtelier > opera, mews, opentable, amadeus
housekeeping, cleaning, janitorial, reinigung, nettoyage, limpieza > room attendant, coshh, laundry
fitness, personal trainer, exercise, sport > gym, coach, athlete
influencer, creator marketing, affiliate > creator, ambassador, tiktok
sales methodology, consultative selling, solution selling, value selling > meddic, meddpicc, spin,
  challenger, sandler, discovery
territory, field sales, außendienst, secteur commercial > region, visits
fmcg, consumer goods, cpg, grande consommation > food, beverage, supermarket, grocery
food industry, food manufacturing, lebensmittelindustrie, agroalimentaire, industria alimentaria
  > food, dairy, bakery, brewery, haccp
baking, pastry, dessert, patisserie, bäckerei, repostería > bread, cake
fine dining, high end, luxury, premium, gastronomique, lujo > michelin, rosette, tasting menu,
  five star, vip
bartender, bar, drinks, beverage > cocktail, wine, barista, sommelier, cellar
print, printed materials, publications, collateral > brochure, leaflet, catalogue, magazine, flyer,
  annual report, indesign
data, daten, données, datos
team, équipe, equipo
staff, employee, personnel, mitarbeiter, beschäftigte, salarié, empleado
`;
