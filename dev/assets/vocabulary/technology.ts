/** Software, IT, data and design. */
export const TECHNOLOGY = `
software development, software engineering, programming, coding, developer, softwareentwicklung,
  entwickler, programmieren, développeur, développement logiciel, desarrollador,
  desarrollo de software > back end, front end, full stack, programming language
programming language, programmiersprache, langage de programmation, lenguaje de programación
  > python, java, javascript, typescript, c#, c++, golang, ruby, php, kotlin, swift, rust, scala
computer science, computing, informatik, informatique, ingeniería informática,
  information technology, CS > software engineering, computer engineering, information systems
object oriented, oop, objektorientierung, orienté objet > java, c#, c++, kotlin, design patterns
scripting, script > python, bash, powershell, perl, shell, vba
javascript, js, ecmascript, es6 > typescript, react, node, vue, angular
typescript, TS
golang, go
python > django, flask, fastapi, pandas, pytest, pyspark
java, jvm > spring boot, kotlin, scala, hibernate, maven
.net, dotnet > c#, asp.net, entity framework, blazor
php > laravel, symfony, wordpress
front end, frontend, client side, web interface, single page application, javascript framework, SPA
  > react, angular, vue, svelte, next.js, css, html, javascript, design system
back end, backend, server side > api, node, django, spring boot, rails, microservice, database,
  java, golang, .net, fastapi, laravel, flask, service
full stack, fullstack > front end, back end
web development, web application, web technologies, web app, webentwicklung, webanwendung,
  application web, développement web, desarrollo web, aplicación web > front end, website, html,
  javascript, react, django, php
css, styling > sass, scss, tailwind, styled components, bootstrap
responsive design, mobile first > css, media queries, tablet, screen sizes, breakpoint
mobile, mobile app > ios, android, react native, flutter, swift, kotlin, app store, google play
api, web service, REST, restful, application programming interface, schnittstelle > graphql, grpc,
  endpoint, openapi, soap, webhook
microservice, distributed system, service oriented, event driven > kafka, kubernetes, grpc,
  monolith, message queue
message queue, message broker, messaging, event streaming, streaming, pub sub > kafka, rabbitmq,
  sqs, kinesis, flink
architecture, system design, architektur, arquitectura > microservice, designed, monolith, rfc
scalable, scalability, at scale, high traffic, high availability, large scale > million, requests,
  throughput, uptime, load, latency
performance tuning, performance optimisation, web performance, query optimisation,
  optimise performance, bottleneck, performant, high performance, page speed, leistungsoptimierung
  > latency, load time, cache, faster, profiling, index, p95, p99, core web vitals, response time,
  speed, slow, seconds, optimise, ladezeit, antwortzeit, laufzeit, temps de réponse
database, datenbank, base de données, base de datos, data store > sql, nosql
sql, relational database, rdbms, structured query language, query language > postgresql, mysql,
  sql server, oracle, sqlite, mariadb, bigquery, snowflake, query
postgresql, postgres
sql server, mssql, t sql
nosql, non relational, document database > mongodb, dynamodb, cassandra, redis, cosmos db, firestore
cloud, nube > aws, azure, google cloud, serverless, kubernetes
aws, amazon web services > ec2, s3, lambda, eks, ecs, rds, cloudformation, dynamodb, redshift
google cloud, gcp > bigquery, gke, cloud run
container, containerise, container orchestration, conteneur, contenedor > docker, kubernetes, helm,
  openshift, ecs
kubernetes, k8s > eks, gke, aks, helm, openshift, cka
infrastructure as code, iac, configuration management > terraform, ansible, cloudformation, pulumi,
  puppet, bicep
ci/cd, continuous integration, continuous delivery, continuous deployment, CI, build pipeline,
  deployment pipeline, intégration continue, integración continua > jenkins, github actions,
  gitlab ci, circleci, azure devops, argocd, teamcity, deploy, pipeline
devops, site reliability, sre, platform engineering > ci/cd, infrastructure as code, kubernetes,
  on call
version control, source control, versionskontrolle, versionsverwaltung, gestion de versions,
  control de versiones > git, svn, mercurial
git > github, gitlab, bitbucket, pull request
build tool, bundler, task runner > webpack, vite, gulp, grunt, maven, gradle
automated testing, test automation, unit test, integration test, end to end test, test framework,
  software testing, testing, tests unitaires, pruebas, well tested, tested code > jest, junit,
  pytest, cypress, selenium, playwright, vitest, mocha, jasmine, test driven development,
  test coverage, test suite, coverage, regression
test driven development, tdd, test first > unit test
code review, review code, code quality, clean code, coding standards > pull request, refactor, lint,
  sonarqube, pair programming
observability, monitoring, alerting, logging, überwachung > datadog, grafana, prometheus, splunk,
  new relic, sentry, cloudwatch, elk, nagios, zabbix, opentelemetry
incident response, incident management, production support, production issues, production incidents
  > on call, outage, postmortem, incident, pagerduty, uptime
cybersecurity, cyber security, information security, infosec, security, IT sicherheit,
  ciberseguridad > owasp, penetration test, vulnerability, siem, iso 27001, soc, cissp, security+,
  firewall, mfa, encryption, oauth, phishing, authentication
authentication, identity management, access management, iam, single sign on, sso > oauth, saml,
  okta, active directory, mfa, login
active directory, AD, entra, azure ad > group policy
network, netzwerk, réseau, redes > tcp/ip, dns, dhcp, vpn, lan, vlan, cisco, ccna, firewall, router,
  wifi
linux, unix > ubuntu, debian, red hat, rhel, centos, bash
operating system, betriebssystem > windows, linux, macos
virtualisation, virtual machine > vmware, hyper v, proxmox, citrix
service desk, help desk, helpdesk, technical support, IT support, desktop support, first line,
  second line, 1st line, 2nd line, user support, soporte técnico > ticket, itil, password, laptop
ticketing system, ticketing, itsm, service management, ticketsystem > servicenow, zendesk, jira,
  freshdesk, itil, intercom
device management, endpoint management, mdm > intune, jamf, sccm
agile, agil > scrum, kanban, sprint, retrospective, stand up, product owner, jira
scrum > sprint, csm, psm, retrospective
product management, product manager, product owner > roadmap, backlog, user story, discovery, launch
requirements gathering, gather requirements, business analysis, business requirements,
  anforderungsanalyse, recueil des besoins, anforderungen, requisitos, cahier des charges
  > user story, workshop, specification, process map
embedded, firmware > microcontroller, rtos, stm32, arduino, fpga
data analysis, analyse data, data analytics, datenanalyse, analyse de données, análisis de datos,
  data driven > sql, pandas, dashboard, statistics, analyse, insight, excel, a/b test, cohort
data visualisation, visualise, business intelligence, BI, dashboard, reporting tool,
  cuadro de mando, tableaux de bord > tableau, power bi, looker, qlik, metabase, superset,
  matplotlib, d3
data warehouse, dwh, data lake, lakehouse, data platform, entrepôt de données > snowflake, bigquery,
  redshift, databricks, synapse, teradata, dbt
etl, elt, data pipeline, data engineering, data integration, orchestration, flux de données,
  datenintegration, intégration de données, integración de datos, datenpipeline > airflow, dbt,
  spark, fivetran, ssis, talend, informatica, dagster, data factory, pipeline
data model, dimensional model, datenmodell, modélisation > star schema, dbt, schema, data mart
big data, large datasets, large data sets > spark, hadoop, databricks, million rows, terabyte,
  bigquery
data quality, data governance, data cleaning, data integrity > validation, duplicate, cleaned,
  lineage
statistics, statistik, estadística > regression, hypothesis, a/b test, spss, stata, sas, R,
  bayesian, econometrics, forecast
machine learning, ML, predictive model, data science, artificial intelligence, AI, deep learning,
  apprentissage automatique > scikit, pytorch, tensorflow, xgboost, classifier, neural network,
  regression, natural language processing, churn model, computer vision, recommendation
natural language processing, nlp, large language model, llm, generative ai > transformer, bert, rag
a/b test, ab test, split test, experiment, conversion rate optimisation, cro > optimizely, vwo
user experience, UX, user centred design, interaction design, product design, usability > wireframe,
  prototype, user research, figma, user journey, redesign
user interface, UI, visual design > figma, design system, mockup, front end
user research, usability test, user test, customer research, customer discovery > interview, survey,
  persona, diary study, focus group
prototype, wireframe, mockup, maquette, design tool > figma, sketch, adobe xd, axure, invision,
  framer
design system, component library, pattern library, style guide > storybook, design token
accessibility, a11y, wcag, accessible, barrierefreiheit, rgaa > screen reader, aria, contrast
adobe creative suite, creative cloud, creative suite, adobe, suite adobe, design software
  > photoshop, illustrator, indesign, premiere, after effects, lightroom
graphic design, grafikdesign, graphisme, diseño gráfico > typography, layout, logo, brand identity,
  illustrator, indesign, canva, poster, packaging
video, motion graphics, animation, film > premiere, after effects, final cut, davinci, youtube,
  reels
content management system, cms > wordpress, drupal, contentful, sitecore, webflow, typo3, shopify
service level agreement, sla, service level
legacy, technical debt, modernise, refactor > monolith, rewrite, migrate, rebuild
open source, oss > github, maintainer, contributor
state management > redux, zustand, mobx, vuex, pinia, ngrx
caching, cache > redis, memcached, cdn, varnish
backup, disaster recovery, business continuity, datensicherung > veeam, restore, failover
hardware > laptop, printer, desktop, server
ios > swift, swiftui, objective c, xcode, app store
android > kotlin, jetpack, google play
payments, payment systems > stripe, checkout, pci, adyen, billing
`;
