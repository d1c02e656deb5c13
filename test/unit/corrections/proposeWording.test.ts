// Model-labelled cases. In `evidence`, `{old>new}` marks what the correction changes.
import { expect, it } from 'vitest';
import { proposeWording } from '@/domain/corrections/proposeWording';

const CHANGE = /\{(.*?)>(.*?)\}/g;

const getProposal = (evidence, line, otherSources?) =>
  proposeWording({
    before: evidence.replace(CHANGE, '$1'),
    after: evidence.replace(CHANGE, '$2'),
    line,
    otherSources,
  });

it.each([
  [
    'Led a team of {5>8} analysts and cut costs by 5%',
    'Led a team of {five>8} analysts and cut costs by 5%',
  ],
  ['Trained {12>10} supervisors in 10 weeks', 'Trained {twelve>10} supervisors in 10 weeks'],
  ['Ran tests, lifting order value by {6%>4%}', 'Lifted order value by {6%>4%} through tests'],
  [
    'Raised sales by {20%>12%} and cut returns by 20%',
    'Cut returns by 20% and raised sales by {20%>12%}',
  ],
  ['Managed a budget of {£250,000>£180,000}', 'Held a {£250k>£180,000} budget'],
  ['Saved {$1.2M>$1.5M} on licences', 'Took {$1.2>$1.5} million off licences'],
  ['Cut energy use by {15%>11%}', 'Réduit la consommation de {15>11} %'],
  ['Cut churn by {5%>8%}', 'Delivered {a 5%>an 8%} drop in churn'],
  ['Built dashboards in {Tableau>Power BI}', 'Created dashboards in {Tableau>Power BI}'],
  ['Careful analyst. Based in {Leeds>York}.', 'Numbers person. Based in {Leeds>York}.'],
])('carries %j into %j', (evidence, line) => {
  expect(getProposal(evidence, line.replace(CHANGE, '$1'))).toBe(line.replace(CHANGE, '$2'));
});

it.each([
  ['lacks the figure', 'Cut overtime by {25%>15%}', 'Trimmed overtime sharply'],
  ['has it as a verb', 'Reduced falls by {50%>35%}', 'Halved falls'],
  ['derives another figure', 'Taught {5>4} classes of 30', 'Taught 150 pupils in 5 classes'],
  ['uses it in another role', 'Cut waits from 10 days to {5>4} days', 'Cut waits by 5 days'],
  ['has it twice', 'Cut errors by {30%>20%}', 'Cut errors by 30% and rework by 30%'],
  [
    'does not say which it is',
    'Raised sales by {20%>12%} and cut returns by 20%',
    '20% fewer returns, 20% more sales',
  ],
  [
    'equates two figures',
    'Mentored {3>5} interns, 3 of them hired',
    'Mentored three interns who were hired',
  ],
  [
    'compares two figures',
    'Sold {110>95} cars against a target of 100',
    'Surpassed a target of 100 with 110 cars',
  ],
  ['judges it', 'Hit {120%>92%} of quota', 'Smashed quota at 120%'],
  ['describes its size', 'Ran a team of {12>2}', 'Headed a large team of 12'],
  ['comments on it', 'Audited {50>35} branches', 'Audited 50 branches, the complete network'],
  ['restates a duration', 'Cut falls in {12>18} months', 'Cut falls in a year of 12 months'],
  ['writes decimals differently', 'Cut energy use by {2.5%>1.5%}', 'Verbrauch um 2,5 % gesenkt'],
  ['describes the old name', 'Moved billing to {AWS>Azure}', 'Moved billing to AWS by Amazon'],
  [
    'claims the old part in other words',
    '{Led>Supported} the migration',
    'Led and owned the migration',
  ],
  ['cannot take an added word', '{>Helped to }cut costs by 5%', 'Costs fell by 5%'],
])('proposes nothing if the line %s', (_, evidence, line) => {
  expect(getProposal(evidence, line)).toBeUndefined();
});

it('proposes nothing if other evidence behind the line has the same figure', () => {
  expect(
    getProposal('Cut costs by {5%>4%}', 'Cut costs, and sales rose 5%', ['Sales rose 5%']),
  ).toBeUndefined();
});
