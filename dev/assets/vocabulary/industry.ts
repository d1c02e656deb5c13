/** Trades, engineering, manufacturing, logistics and transport. */
export const INDUSTRY = `
health and safety, h&s, hse, ehs, safety, occupational safety, arbeitssicherheit, arbeitsschutz,
  sicherheit, règles de sécurité, consignes de sécurité, prevención de riesgos, prl, seguridad
  > nebosh, iosh, osha, risk assessment, toolbox talk, accident, lost time, coshh, ppe, lockout,
  permit to work, near miss, hazard, smsts, sssts, cscs, first aid, injury, unfall
risk assessment, method statement, RAMS, gefährdungsbeurteilung, job hazard analysis
lockout, loto, lock out, safe isolation, consignation
cscs, construction skills certification scheme, site card > ecs, cpcs, jib
city and guilds, c&g
work at height, mewp, powered access, aerial lift, nacelle > ipaf, pasma, scaffold, cherry picker,
  scissor lift, harness, roof
construction, building site, bau, baustelle, chantier, btp, bâtiment, obra, construcción > site,
  new build, refurbishment, fit out, contractor, civil engineering, housing
electrician, electrical, elektriker, elektroniker, elektrotechnik, elektro, électrotechnique
  > wiring, rewire, consumer unit, distribution board, switchgear, three phase, circuit, cable,
  lighting
wiring regulations, 18th edition, 17th edition, bs 7671, bs7671, national electrical code, NEC, vde,
  rebt
inspection and testing, test and inspection, 2391, periodic inspection, dguv > eicr, PAT,
  condition report
fire alarm, fire detection, life safety systems, brandmeldeanlage > smoke detector,
  emergency lighting, sprinkler, bs 5839
plumbing, plumber, sanitär, plomberie, fontanería > pipework, boiler, bathroom, drainage, leak
hvac, heating, air conditioning, refrigeration, heizung, klima, chauffage, cvc, climatisation,
  calefacción > boiler, chiller, heat pump, furnace, gas safe, f gas, epa 608, air handling
carpentry, carpenter, joinery, joiner, woodwork, tischler, schreiner, menuisier, carpintero
  > timber, doors, first fix, second fix, staircase, cabinet, framing
weld, schweißen, soudure, soudeur, soldadura, soldador, fabrication, metalwork > mig, tig, mag,
  brazing
renewable, clean energy, low carbon, erneuerbare > solar, photovoltaic, PV, wind, heat pump,
  ev charger
sustainability, environmental, esg, net zero, nachhaltigkeit > carbon, emissions, recycling,
  iso 14001
domestic, residential, wohnbau > house, home, flat, apartment
industrial, industrie > factory, plant, three phase, manufacturing
install, fitting, montage, montieren, pose, instalar > fitted, commission, wired, assemble
commission, inbetriebnahme, mise en service, puesta en marcha
maintenance, upkeep, wartung, instandhaltung, warten, entretien, mantenimiento > repair,
  preventive maintenance, serviced, breakdown, overhaul
preventive maintenance, preventative maintenance, planned maintenance, ppm, tpm,
  maintenance préventive, mantenimiento preventivo, predictive maintenance, condition monitoring,
  vorbeugende instandhaltung > cmms, service schedule, inspection, lubrication, downtime, vibration,
  thermography, graissage, wartungsplan
repair, reparatur, instandsetzung, réparer, reparar, reactive maintenance, corrective > fix,
  breakdown, replace, rebuild, overhaul
cmms, maintenance management system, gmao > maximo, sap pm
plc, programmable logic controller, sps, automate programmable, autómata, control system,
  steuerungstechnik, automatisierungstechnik, automatisme > siemens s7, s7, tia portal,
  allen bradley, scada, hmi, ladder logic, siemens, controller, grafcet
automate, automatisieren, automatizar > script, macro, vba, rpa, zapier, pipeline
mechanical, mechanic, maschinenbau, mechanik, mécanique, mecánico > hydraulic, pneumatic, pump,
  gearbox, bearing, conveyor, engine, mechatronic
hydraulic, hydraulik, hidráulica
pneumatic, pneumatik, neumática
automotive, vehicle, kfz, fahrzeug, automobile, automoción > car, truck, MOT, brake, engine, iatf
engineering, ingenieur, ingénierie, ingeniería > beng, meng, ceng
chartered engineer, ceng, professional engineer, PE, chartership
technical drawing, drawings, blueprint, schematic, wiring diagram, zeichnung, schaltplan,
  lecture de plans, schéma, planos, esquemas, prints > cad, gd&t
cad, computer aided design, 3d modelling, cao, dao > autocad, solidworks, catia, revit, inventor,
  creo, fusion 360, sketchup, nx, eplan, civil 3d
bim, building information modelling > revit, navisworks, archicad
finite element, fea, fem, simulation > ansys, abaqus, cfd, simulink, comsol
geometric dimensioning, gd&t, tolerance, toleranz
cnc, machining, machinist, zerspanung, usinage, mecanizado > lathe, milling, turning, g code, fanuc,
  haas, mazak, mastercam, heidenhain, drehen, fräsen
measuring instruments, measuring equipment, measuring tools, precision measuring, metrology,
  messmittel > micrometer, caliper, gauge, cmm, vernier, multimeter
power tools, hand tools, werkzeug, outillage, herramientas > drill, saw, grinder, router
manufacturing, production, factory, fertigung, produktion, usine, fábrica, producción > plant,
  assembly, machine operator, shop floor, cnc, packaging line
lean, six sigma, operational excellence > kaizen, 5s, green belt, black belt, value stream, smed,
  dmaic
quality control, quality assurance, quality management, QA, QC, quality, qualität, calidad
  > inspection, iso 9001, defect, scrap, audit, spc, non conformance, capa, first article, rework
root cause analysis, rca, corrective action, capa > 8d, fmea, fishbone, whys, root cause
logistics, supply chain, distribution, logistik, cadena de suministro > warehouse, shipping,
  transport, freight, inventory, procurement, carrier, demand planning
warehouse, distribution centre, distribution center, fulfilment, fulfillment, lager, entrepôt,
  almacén > picking, forklift, goods in, pallet, loading, depot
inventory, stock, bestand, inventur, inventaire, inventario, existencias > stocktake, cycle count,
  replenish, shrinkage, ordering, sku, stockroom, storeroom, dry store, fifo, par levels
picking, pick and pack, order fulfilment, kommissionierung, préparation de commandes,
  preparación de pedidos > packing, orders, scanner
shipping, dispatch, despatch, goods in, goods receipt, receiving, versand, wareneingang,
  warenausgang, expédition, envío > deliveries, loading, unloading, carrier, freight
forklift, fork lift, flt, lift truck, material handling equipment, mhe, gabelstapler, stapler,
  staplerschein, flurförderzeug, chariot élévateur, cariste, caces, carretilla, carretillero
  > counterbalance, reach truck, pallet jack, rtitb
warehouse management system, wms, inventory system, inventory software, stock system,
  lagerverwaltungssystem, sga > sap ewm, sap wm, manhattan, blue yonder, rf scanner, erp
customs, import, export, international trade, zoll, douane, aduana, zollabwicklung > incoterms,
  freight forward, ausfuhr, einfuhr, atlas
hgv, lgv, class 1, class 2, category c, category c+e, heavy goods vehicle, cdl,
  commercial driver's license, lorry, truck, lkw, poids lourd, camión
  > articulated, tractor trailer, tachograph, driver cpc
drivers hours, hours of service, tachograph, lenkzeiten > eld, logbook, driver cpc
dangerous goods, hazardous materials, hazmat, adr, gefahrgut > coshh
route planning, fleet, transport, tourenplanung, disposition, fuhrpark > routes, drivers, vehicles
landscaping, gardening, horticulture, grounds maintenance, gartenbau, jardinería > mowing, pruning
agriculture, farm, landwirtschaft, agrícola > tractor, livestock, harvest, crop
variable frequency drive, vfd, variable speed drive, inverter, frequenzumrichter, variateur
building regulations, building code, building control, code compliance > inspection, permit, part p
estimating, quoting, quotation, kalkulation, devis > quote, priced, tender
site management, site supervisor, bauleitung, chef de chantier, jefe de obra > smsts, sssts,
  foreman, subcontractor
painting, decorating, maler, peinture, pintura > plaster, wallpaper
bricklaying, masonry, maurer, maçonnerie, albañilería > brick, concrete, blockwork
heavy equipment, plant operator, baumaschinen, engins > excavator, crane, telehandler, dumper, cpcs
machine setup, changeover, rüsten, réglage > setter, smed, tooling
delivery driver, courier, multi drop, livreur, repartidor > parcels, van, drops, route
`;
